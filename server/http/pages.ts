import { type Palette, PALETTES } from '../../src/lib/design/colors';
import { renderSprigSvg } from '../../src/lib/design/sprig';

function renderColorVariables(palette: Palette): string {
  return `--background: ${palette.background}; --text: ${palette.text};
    --text-secondary: ${palette.textSecondary}; --separator: ${palette.separator};
    --primary: ${palette.primary};`;
}

/** `title` and `message` are inserted as HTML, so they must never come from a request. */
function renderPage(title: string, message: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · Rosemary</title>
<style>
  :root { ${renderColorVariables(PALETTES.light)} }
  @media (prefers-color-scheme: dark) { :root { ${renderColorVariables(PALETTES.dark)} } }
  body { max-width: 28rem; margin: 0 auto; padding: 16vh 1.5rem 3rem;
    background: var(--background); color: var(--text);
    font: 1.0625rem/1.55 Inter, system-ui, sans-serif; }
  header, h1 { font-family: Nunito, ui-rounded, system-ui, sans-serif; font-weight: 800; }
  header { display: flex; align-items: center; color: var(--primary);
    font-size: 1.1875rem; }
  svg { display: block; margin-left: -10px; }
  h1 { margin: 2rem 0 0.75rem; font-size: 2rem; line-height: 1.2; }
  footer { margin-top: 2rem; padding-top: 1rem; border-top: 1px solid var(--separator);
    color: var(--text-secondary); font-size: 0.875rem; }
</style>
</head>
<body>
<header><span aria-hidden="true">${renderSprigSvg('currentColor', 48)}</span>Rosemary</header>
<main>
<h1>${title}</h1>
<p>${message}</p>
</main>
<footer>Rosemary is an app that helps families plan a funeral. You do not need the app or an
account to open a link.</footer>
</body>
</html>`;
}

/** One page for unknown, revoked and expired links, so that a visitor cannot tell them apart. */
export const NOT_FOUND_PAGE = renderPage(
  'This link is not available',
  'It may have expired, or the person who sent it may have turned it off. If you still need the document, ask the sender for a new link.',
);

export const SERVER_ERROR_PAGE = renderPage(
  'This document could not be opened',
  'Something went wrong on our side. Try again in a few minutes. If it still does not open, ask the sender for a new link.',
);
