import type { ComparisonRow } from './comparisonRows';

/** Widths in points at the default text size. */
const AMOUNT_CHARACTER_WIDTH = 9.5;
const MIN_COLUMN_WIDTH = 65;
const MIN_INLINE_COLUMN_WIDTH = 96;
const MIN_LABEL_WIDTH = 112;

export type TableLayout = {
  /** The label is beside the columns (`inline`) or above them (`stacked`). `list` has no columns. */
  mode: 'inline' | 'stacked' | 'list';
  columnWidth: number;
};

/** Returns the densest layout in which no amount of `rows` wraps or needs horizontal scrolling. */
export function getTableLayout(
  rows: ComparisonRow[],
  width: number,
  fontScale: number,
): TableLayout {
  const columnCount = rows[0]?.cells.length ?? 0;
  const amountWidths = rows
    .flatMap((row) => row.cells)
    .filter((cell) => cell.status === 'priced')
    .map((cell) => cell.text.length * AMOUNT_CHARACTER_WIDTH);

  const inlineColumnWidth = Math.max(MIN_INLINE_COLUMN_WIDTH, ...amountWidths) * fontScale;
  if (MIN_LABEL_WIDTH * fontScale + columnCount * inlineColumnWidth <= width) {
    return { mode: 'inline', columnWidth: inlineColumnWidth };
  }
  if (columnCount * Math.max(MIN_COLUMN_WIDTH, ...amountWidths) * fontScale <= width) {
    return { mode: 'stacked', columnWidth: width / columnCount };
  }
  return { mode: 'list', columnWidth: width };
}
