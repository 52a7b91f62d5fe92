/** True when digits are on both sides of a tab or line break, as pasted from a spreadsheet. */
export function hasMultipleCells(text: string): boolean {
  return /\d *[\t\r\n]\s*\d/.test(text);
}
