import escapeHtml from 'escape-html';

/** Markup that `html` inserts as it is. Never construct one from the user's text. */
export type Html = { readonly markup: string };

export type HtmlValue = Html | string | number | null | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every string in `values`, joins arrays and omits null. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + toMarkup(values[index] ?? null));
  return { markup: parts.join('') };
}
