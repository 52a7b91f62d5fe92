import type { FormatMoney } from '@/lib/money/formatAmount';
import { sumAmounts } from '@/lib/money/sumAmounts';
import { formatCount } from '@/lib/text/formatCount';

import { type Comparison, formatItemList, getItemsToAsk } from './compareQuotes';
import { getComparedGroups, type RankedQuotes, type RankingFailure } from './rankQuotes';
import { isDeclined, type QuoteSummary } from './summarizeQuote';

function getRankedTitle(ranking: RankedQuotes, formatMoney: FormatMoney): string {
  const { lowestQuotes, differenceMinorUnits, subtotalsMinorUnits } = ranking;
  if (differenceMinorUnits === null) return 'These quotes cost the same';

  const names = lowestQuotes.map((quote) => quote.vendorName).join(' and ');
  if (lowestQuotes.length > 1) return `${names} tie for lowest`;

  const title = `${names} is ${formatMoney(differenceMinorUnits)} lower`;
  return subtotalsMinorUnits.length > 2 ? `${title} than the next` : title;
}

function findLowerTotal(quote: QuoteSummary, quotes: QuoteSummary[]): QuoteSummary | undefined {
  const lowestTotal = Math.min(...quotes.map((other) => other.totalMinorUnits));
  if (quote.totalMinorUnits === lowestTotal) return undefined;
  return quotes.find((other) => other.totalMinorUnits === lowestTotal);
}

/** Names what each lowest quote charges outside the ranking, and any total that is then lower. */
function describeUncomparedCharges(
  quotes: QuoteSummary[],
  { lowestQuotes, commonKeys }: RankedQuotes,
  formatMoney: FormatMoney,
): string[] {
  return lowestQuotes.flatMap((quote) => {
    const comparedGroups = getComparedGroups(quote, commonKeys);
    const groups = quote.priceGroups.filter(
      (group) => group.amountMinorUnits > 0 && !comparedGroups.includes(group),
    );
    if (groups.length === 0) return [];

    const charges = `${quote.vendorName} also charges ${formatMoney(sumAmounts(groups))} that is not compared, for: ${formatItemList(groups)}.`;
    const lowerQuote = findLowerTotal(quote, quotes);
    if (!lowerQuote) return charges;
    return `${charges} That makes ${formatMoney(quote.totalMinorUnits)} in all, against ${formatMoney(lowerQuote.totalMinorUnits)} so far at ${lowerQuote.vendorName}.`;
  });
}

function getRankedDetail(
  comparison: Comparison,
  ranking: RankedQuotes,
  formatMoney: FormatMoney,
): string {
  const { quotes, items } = comparison;
  const subject = quotes.length === 2 ? 'both' : `all ${quotes.length}`;
  const declinedItems = items.filter(
    ({ key }) => ranking.commonKeys.includes(key) && quotes.some((quote) => isDeclined(quote, key)),
  );
  const verb = declinedItems.length > 0 ? 'answered' : 'priced';

  const sentences = [
    `On the ${formatCount(ranking.commonKeys.length, 'item')} ${subject} have ${verb}.`,
    ...describeUncomparedCharges(quotes, ranking, formatMoney),
  ];
  if (declinedItems.length > 0) {
    sentences.push(
      `Counted only where you have not declined it: ${formatItemList(declinedItems)}. Declining the same in every quote could change this.`,
    );
  }
  if (quotes.some((quote) => getItemsToAsk(comparison, quote).length > 0)) {
    sentences.push('What is still to ask could change this.');
  }
  return sentences.join(' ');
}

function getFailureDetail({ items }: Comparison, failure: RankingFailure): string {
  const itemList = formatItemList(items.filter(({ key }) => failure.missingKeys.includes(key)));

  switch (failure.status) {
    case 'empty_package':
      return `Ask ${failure.quote.vendorName} what their package covers, and mark those items as included.`;
    case 'missing_package_price':
      return `Enter the package price for ${failure.quote.vendorName}.`;
    case 'repeated_package_price':
      return `The package price for ${failure.quote.vendorName} is entered twice. Mark the item that repeats it as included.`;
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
  const { quotes, ranking } = comparison;
  if (ranking === null) return null;
  if (ranking.status !== 'ranked') {
    return { title: 'No lowest quote yet', detail: getFailureDetail(comparison, ranking) };
  }
  const title = getRankedTitle(ranking, formatMoney);
  const hasHigherTotal = ranking.lowestQuotes.some((quote) => findLowerTotal(quote, quotes));
  return {
    title: hasHigherTotal ? `${title} on matching items, but not in total` : title,
    detail: getRankedDetail(comparison, ranking, formatMoney),
  };
}
