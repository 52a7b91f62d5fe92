import { createQuoteSummary } from '@tests/support/quoteFactories';

import { getCatalogItems } from '@/content/quoteItems';

import { compareQuotes, getItemsToAsk } from './compareQuotes';
import { getComparisonRows } from './comparisonRows';
import { describeRanking } from './describeRanking';
import { getTableLayout } from './getTableLayout';

const NEEDED_ITEMS = {
  basic_services: 1000,
  transfer: 1,
  crematory_fee: 1,
  cremation_container: 1,
};

function formatMoney(amountMinorUnits) {
  return `$${(amountMinorUnits / 100).toLocaleString('en-US')}`;
}

function compareAnswers(answerSets) {
  const quotes = answerSets.map((answers, index) => createQuoteSummary('ABCDE'[index], answers));
  return compareQuotes(quotes, getCatalogItems('cremation_with_service'));
}

test.each([
  [[10, 30], 'A is $20 lower'],
  [[50, 10, 30], 'B is $20 lower than the next'],
  [[10, 30, 10], 'A and C tie for lowest'],
  [[10, 10], 'These quotes cost the same'],
])('describes the prices %j as "%s"', (prices, expectedTitle) => {
  const comparison = compareAnswers(prices.map((price) => ({ basic_services: price })));

  expect(describeRanking(comparison, formatMoney).title).toBe(expectedTitle);
});

test.each([
  ['a needed item', { transfer: 'not_asked' }, { transfer: 'not_asked' }, ['transfer']],
  ['an item that another quote prices', {}, { urn: 5 }, ['urn']],
  ['no declined item', { urn: 'declined' }, { urn: 5 }, []],
  ['a declined item that blocks the ranking', { urn: 'declined' }, { urn: 'included' }, ['urn']],
])('lists %s as still to ask', (_title, answers, otherAnswers, expectedKeys) => {
  const comparison = compareAnswers([
    { ...NEEDED_ITEMS, ...answers },
    { ...NEEDED_ITEMS, ...otherAnswers },
  ]);

  expect(getItemsToAsk(comparison, comparison.quotes[0]).map(({ key }) => key)).toEqual(
    expectedKeys,
  );
});

test('does not show the total of a quote without prices as zero', () => {
  const rows = getComparisonRows(compareAnswers([{}, { basic_services: 10 }]), formatMoney);

  expect(rows.at(-1).cells.map(({ text }) => text)).toEqual(['Not asked', '$10']);
});

test.each([
  { quoteCount: 2, price: 1200, width: 358, fontScale: 1, expectedMode: 'inline' },
  { quoteCount: 5, price: 1200, width: 328, fontScale: 1, expectedMode: 'stacked' },
  { quoteCount: 3, price: 1200, width: 288, fontScale: 2, expectedMode: 'list' },
  { quoteCount: 5, price: 9_999_999, width: 358, fontScale: 1, expectedMode: 'list' },
])(
  'lays out $quoteCount quotes of $price in $width pt at scale $fontScale as $expectedMode',
  ({ quoteCount, price, width, fontScale, expectedMode }) => {
    const comparison = compareAnswers(Array(quoteCount).fill({ basic_services: price }));

    expect(getTableLayout(getComparisonRows(comparison, formatMoney), width, fontScale).mode).toBe(
      expectedMode,
    );
  },
);
