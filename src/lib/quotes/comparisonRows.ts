import type { FormatMoney } from '@/lib/money/formatAmount';
import type { QuoteItemStatus } from '@/lib/types/quote';

import type { Comparison } from './compareQuotes';
import { findLine, PACKAGE_LABEL, type QuoteLine } from './summarizeQuote';

export const STATUS_LABELS = { included: 'Included', declined: 'Declined', not_asked: 'Not asked' };

type ComparisonCell = { text: string; status: QuoteItemStatus | 'no_package' };

/** `cells` are in the order of the compared quotes. */
export type ComparisonRow = {
  key: string;
  label: string;
  isTotal: boolean;
  cells: ComparisonCell[];
};

/** Returns the rows of the comparison table: the package prices, each item, then the totals. */
export function getComparisonRows(
  { quotes, items, ranking }: Comparison,
  formatMoney: FormatMoney,
): ComparisonRow[] {
  function getPriceCell(amountMinorUnits: number): ComparisonCell {
    return { text: formatMoney(amountMinorUnits), status: 'priced' };
  }

  function getPackageCell(priceMinorUnits: number | null): ComparisonCell {
    if (priceMinorUnits === null) return { text: 'None', status: 'no_package' };
    return getPriceCell(priceMinorUnits);
  }

  function getLineCell(line: QuoteLine | undefined): ComparisonCell {
    if (!line) return { text: STATUS_LABELS.not_asked, status: 'not_asked' };
    const { status, amountMinorUnits } = line;
    if (status !== 'priced') return { text: STATUS_LABELS[status], status };
    return amountMinorUnits === 0 ? { text: 'Free', status } : getPriceCell(amountMinorUnits);
  }

  const rows: ComparisonRow[] = [];
  if (quotes.some((quote) => quote.packagePriceMinorUnits !== null)) {
    const cells = quotes.map((quote) => getPackageCell(quote.packagePriceMinorUnits));
    rows.push({ key: 'package', label: PACKAGE_LABEL, isTotal: false, cells });
  }
  for (const { key, label } of items) {
    const cells = quotes.map((quote) => getLineCell(findLine(quote, key)));
    rows.push({ key, label, isTotal: false, cells });
  }
  if (ranking?.status === 'ranked') {
    const cells = ranking.subtotalsMinorUnits.map(getPriceCell);
    rows.push({ key: 'subtotal', label: 'Matching items', isTotal: true, cells });
  }
  const totalCells = quotes.map((quote) =>
    quote.priceGroups.length === 0 ? getLineCell(undefined) : getPriceCell(quote.totalMinorUnits),
  );
  return [...rows, { key: 'total', label: 'Full total', isTotal: true, cells: totalCells }];
}
