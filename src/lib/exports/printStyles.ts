import { PALETTES } from '@/lib/design/colors';

const { text, textSecondary, primary, separator, surface } = PALETTES.light;

/**
 * Uses system fonts, because a printed page loads no resource. Page numbers need `@page` margin
 * boxes, which only Chromium's web view prints.
 */
export const PRINT_STYLES = `
  @page {
    margin: 48pt;
    font: 9pt system-ui, sans-serif;
    color: ${textSecondary};
    @bottom-left { content: 'Rosemary'; }
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); }
  }
  @media screen {
    body { max-width: 46em; padding: 2em 1.25em; }
  }
  html { background: ${surface}; -webkit-text-size-adjust: 100%; }
  body {
    margin: 0 auto;
    color: ${text};
    font: 11.5pt/1.4 system-ui, -apple-system, Roboto, 'Segoe UI', sans-serif;
    overflow-wrap: anywhere;
  }
  body.large { font-size: 14pt; }

  h1, h2, h3, .brand { font-family: ui-rounded, system-ui, sans-serif; font-weight: 800; }
  h1, h2, h3 { line-height: 1.2; break-after: avoid; }
  h1 { margin: 0.5em 0 0.25em; font-size: 2em; }
  h2 {
    margin: 1.4em 0 0.3em;
    padding-bottom: 0.25em;
    border-bottom: 1.5pt solid ${primary};
    color: ${primary};
    font-size: 1.45em;
  }
  h3 { margin: 1.1em 0 0.2em; font-size: 1.1em; }
  p { margin: 0.5em 0; }
  .brand { display: flex; align-items: center; gap: 0.2em; color: ${primary}; font-size: 16pt; }
  .detail { color: ${textSecondary}; font-size: 0.9em; font-weight: 400; }

  table { width: 100%; border-collapse: collapse; }
  thead { break-after: avoid; }
  tr, figure { break-inside: avoid; }
  th, td {
    padding: 0.4em 0 0.4em 1em;
    border-bottom: 0.5pt solid ${separator};
    text-align: left;
    vertical-align: baseline;
  }
  th:first-child, td:first-child { padding-left: 0; }
  th[scope='col'] { color: ${textSecondary}; font-size: 0.9em; white-space: nowrap; }
  th[scope='row'] { width: 38%; font-weight: 600; }
  .short, .amount { width: 1%; white-space: nowrap; }
  .amount { padding-left: 1.5em; text-align: right; font-variant-numeric: tabular-nums; }
  .total { break-before: avoid; font-weight: 700; }
  .total td { border-top: 1.5pt solid ${text}; border-bottom: 0; }

  .checkbox {
    display: inline-block;
    width: 1em;
    border: 1.25pt solid ${primary};
    border-radius: 50%;
    color: ${primary};
    line-height: 1;
    text-align: center;
  }

  .appendix { break-before: page; }
  figure { margin: 1em 0; }
  figure img { display: block; max-width: 100%; max-height: 7.2in; margin-top: 0.5em; }
`;
