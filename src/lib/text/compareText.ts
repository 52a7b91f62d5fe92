// `localeCompare` constructs a collator on every call on Hermes.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Compares in the device's alphabetical order, ignoring case and accents. "2" precedes "10". */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
