import type { Currency } from './currencies';

/** Returns the lowercase labels that can stand beside an amount in `currency`, longest first. */
function getLabels({ code, name, symbols }: Currency): string[] {
  const countryCode = code.slice(0, 2); // As in "US$".
  const unitName = name.slice(name.lastIndexOf(' ') + 1);
  return [code, countryCode, unitName, `${unitName}s`, ...symbols]
    .map((label) => label.toLowerCase())
    .sort((first, second) => second.length - first.length);
}

function removePrefix(text: string, labels: readonly string[]): string {
  const prefix = labels.find((label) => text.startsWith(label));
  return prefix ? text.slice(prefix.length).trimStart() : text;
}

function removeSuffix(text: string, labels: readonly string[]): string {
  const suffix = labels.find((label) => text.endsWith(label));
  return suffix ? text.slice(0, -suffix.length).trimEnd() : text;
}

/** Lowercases `text` and removes the code, symbols and unit name of `currency` from both ends. */
export function removeCurrencyLabels(text: string, currency: Currency): string {
  const labels = getLabels(currency);
  let remainingText = text.toLowerCase();
  let previousText: string;
  do {
    previousText = remainingText;
    remainingText = removeSuffix(removePrefix(remainingText, labels), labels);
  } while (remainingText !== previousText);
  return remainingText;
}
