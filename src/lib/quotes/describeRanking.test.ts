import { createQuoteSummary } from '@tests/support/quoteFactories';

import { getCatalogItems } from '@/content/quoteItems';

import { compareQuotes } from './compareQuotes';
import { describeRanking } from './describeRanking';

const kind = 'direct_cremation';

function describePair(firstAnswers, secondAnswers, firstOverrides = {}) {
  const quotes = [
    createQuoteSummary('A', firstAnswers, { kind, ...firstOverrides }),
    createQuoteSummary('B', secondAnswers, { kind }),
  ];
  return describeRanking(
    compareQuotes(quotes, getCatalogItems(kind)),
    (cents) => `$${cents / 100}`,
  );
}

test('counts a charge that was declined in the other quote, and says so', () => {
  expect(
    describePair(
      { direct_cremation: 800, cremation_container: 1200 },
      { direct_cremation: 1000, cremation_container: 'declined' },
    ),
  ).toEqual({
    title: 'B is $1000 lower',
    detail: expect.stringContaining('not declined it: container'),
  });
});

test('says when the lowest quote has the higher total', () => {
  expect(
    describePair(
      { direct_cremation: 695, Refrigeration: 600 },
      { direct_cremation: 895, Sheltering: 100 },
    ),
  ).toEqual({
    title: 'A is $200 lower on matching items, but not in total',
    detail: expect.stringContaining('$1295 in all, against $995 so far at B'),
  });
});

test('names a charge of the lowest quote that is not compared', () => {
  expect(describePair({ direct_cremation: 695, urn: 50 }, { direct_cremation: 895 })).toEqual({
    title: 'A is $200 lower',
    detail: expect.stringContaining('A also charges $50 that is not compared, for: urn.'),
  });
});

test('asks for the package price that an included base item needs', () => {
  const { detail } = describePair({ direct_cremation: 'included' }, { direct_cremation: 895 });

  expect(detail).toBe('Enter the package price for A.');
});

test('names no lowest quote when the package price is repeated as the base price', () => {
  expect(
    describePair(
      { direct_cremation: 1995, transfer: 'included' },
      { direct_cremation: 2500, transfer: 0 },
      { packagePriceMinorUnits: 199_500 },
    ),
  ).toEqual({ title: 'No lowest quote yet', detail: expect.stringContaining('entered twice') });
});
