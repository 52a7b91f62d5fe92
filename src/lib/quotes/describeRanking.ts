import { formatCount } from '@/lib/text/formatCount';

import { type Comparison, formatItemList, getItemsToAsk } from './compareQuotes';
import type { RankedQuotes, RankingFailure } from './rankQuotes';

type FormatMoney = (amountMinorUnits: number) => string;

function getRankedTitle(ranking: RankedQuotes, formatMoney: FormatMoney): string {
  const { lowestQuotes, differenceMinorUnits, subtotalsMinorUnits } = ranking;
  if (differenceMinorUnits === null) return 'These quotes cost the same';

  const names = lowestQuotes.map((quote) => quote.vendorName).join(' and ');
  if (lowestQuotes.length > 1) return `${names} tie for lowest`;

  const title = `${names} is ${formatMoney(differenceMinorUnits)} lower`;
  return subtotalsMinorUnits.length > 2 ? `${title} than the next` : title;
}

function getRankedDetail(comparison: Comparison, { commonKeys }: RankedQuotes): string {
  const { quotes } = comparison;
  const subject = quotes.length === 2 ? 'both' : `all ${quotes.length}`;
  const basis = `On the ${formatCount(commonKeys.length, 'item')} ${subject} have priced.`;
  const isIncomplete = quotes.some((quote) => getItemsToAsk(comparison, quote).length > 0);
  return isIncomplete ? `${basis} What is still to ask could change this.` : basis;
}

function getFailureDetail({ items }: Comparison, failure: RankingFailure): string {
  const itemList = formatItemList(items.filter(({ key }) => failure.missingKeys.includes(key)));

  switch (failure.status) {
    case 'empty_package':
      return `Ask ${failure.quote.vendorName} what their package covers, and mark those items as included.`;
    case 'unmatched_group':
      return `“${failure.group.label}” at ${failure.quote.vendorName} cannot be split. To compare fairly, every quote needs a price for: ${itemList}.`;
    case 'missing_base_price':
      return `To compare fairly, every quote needs this priced or marked as included: ${itemList}.`;
  }
}

/** Returns the result of `comparison` in the user's words, or null when nothing is compared. */
export function describeRanking(
  comparison: Comparison,
  formatMoney: FormatMoney,
): { title: string; detail: string } | null {
  const { ranking } = comparison;
  if (ranking === null) return null;
  if (ranking.status !== 'ranked') {
    return { title: 'No lowest quote yet', detail: getFailureDetail(comparison, ranking) };
  }
  return {
    title: getRankedTitle(ranking, formatMoney),
    detail: getRankedDetail(comparison, ranking),
  };
}
