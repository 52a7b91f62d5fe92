import { type Html, html, type HtmlValue } from './html';

type TableColumn = {
  heading: string;
  /** An `amount` is right-aligned. Neither an `amount` nor a `short` cell wraps. */
  kind: 'text' | 'short' | 'amount';
};

/** Keeps the line breaks of `text`. */
export function renderLines(text: string): Html[] {
  return text.split(/\r?\n/).map((line) => html`${line}<br />`);
}

/** Returns secondary text on its own line, or null when `text` is null or empty. */
export function renderDetail(text: string | null): Html | null {
  return text ? html`<div class="detail">${renderLines(text)}</div>` : null;
}

/** Joins the `parts` that are present into one line. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function renderSection(title: string, content: HtmlValue): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderSubsection(title: string, content: HtmlValue): Html {
  return html`<h3>${title}</h3>
    ${content}`;
}

export function renderNote(text: string): Html {
  return html`<p class="detail">${text}</p>`;
}

/** Returns a two-column table whose rows each start with a label. */
export function renderLabeledRows(rows: { label: HtmlValue; value: HtmlValue }[]): Html {
  const tableRows = rows.map(
    ({ label, value }) =>
      html`<tr>
        <th scope="row">${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table>
    ${tableRows}
  </table>`;
}

/** `totalRow` is in the body, because a `<tfoot>` is printed again on every page. */
export function renderTable(
  columns: TableColumn[],
  rows: HtmlValue[][],
  totalRow?: HtmlValue[],
): Html {
  function renderCells(cells: HtmlValue[]): Html[] {
    return columns.map(({ kind }, index) => html`<td class="${kind}">${cells[index] ?? null}</td>`);
  }

  const headings = columns.map(
    ({ heading, kind }) => html`<th scope="col" class="${kind}">${heading}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${renderCells(cells)}
          </tr>`,
      )}
      ${
        totalRow
          ? html`<tr class="total">
              ${renderCells(totalRow)}
            </tr>`
          : null
      }
    </tbody>
  </table>`;
}
