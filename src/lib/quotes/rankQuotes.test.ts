import { createQuoteSummary } from '@tests/support/quoteFactories';

import { rankQuotes } from './rankQuotes';

const PACKAGE = { packagePriceMinorUnits: 150_000 };
const DIRECT = { kind: 'direct_cremation' };

function rankPair(firstAnswers, secondAnswers, firstOverrides = {}) {
  const first = createQuoteSummary('A', firstAnswers, firstOverrides);
  return rankQuotes([first, createQuoteSummary('B', secondAnswers, { kind: first.kind })]);
}

test.each([
  ['leaves out an item that was not asked', { urn: 100 }, {}, [1000, 1000]],
  ['counts a declined item as zero', { urn: 100 }, { urn: 'declined' }, [1100, 1000]],
  ['counts a free item as zero', { urn: 100 }, { urn: 0 }, [1100, 1000]],
  ['counts an included item against its price', { urn: 'included' }, { urn: 90 }, [1000, 1090]],
  ['matches custom lines by name', { 'Café fee': 10 }, { 'CAFE  FEE.': 20 }, [1010, 1020]],
  ['matches a custom line to a catalog item', { URN: 10 }, { urn: 20 }, [1010, 1020]],
  ['adds up lines of the same name', { Urn: 10, urn: 5 }, { urn: 20 }, [1015, 1020]],
  ['leaves out a custom line that only one has', { Mileage: 10 }, {}, [1000, 1000]],
  [
    'leaves out a group that only one has',
    { viewing: 500, hearse: { includedIn: 'viewing' } },
    {},
    [1000, 1000],
  ],
  [
    'leaves out an item included in an unknown price',
    { hearse: { includedIn: 'viewing' } },
    { hearse: 300 },
    [1000, 1000],
  ],
])('%s', (_title, firstAnswers, secondAnswers, expectedDollars) => {
  const ranking = rankPair(
    { basic_services: 1000, ...firstAnswers },
    { basic_services: 1000, ...secondAnswers },
  );

  expect(ranking.subtotalsMinorUnits).toEqual(expectedDollars.map((dollars) => dollars * 100));
});

test('ranks a package against a quote that covers all of its items', () => {
  const ranking = rankPair(
    { basic_services: 'included', urn: 'included' },
    { basic_services: 1000, urn: 100, hearse: 900 },
    PACKAGE,
  );

  expect(ranking).toMatchObject({
    lowestQuotes: [{ vendorName: 'B' }],
    differenceMinorUnits: 40_000,
  });
});

test.each(['not_asked', 'declined'])(
  'names no lowest when a package item is %s elsewhere',
  (urn) => {
    const ranking = rankPair(
      { basic_services: 'included', urn: 'included' },
      { basic_services: 1000, urn },
      PACKAGE,
    );

    expect(ranking).toMatchObject({ status: 'unmatched_group', missingKeys: ['urn'] });
  },
);

test('names no lowest when a package lists no items', () => {
  expect(rankPair({ basic_services: 1 }, { basic_services: 2 }, PACKAGE).status).toBe(
    'empty_package',
  );
});

test('names no lowest when a price includes an item that the other quote lacks', () => {
  const ranking = rankPair(
    { basic_services: 1200, transfer: 'included' },
    { basic_services: 1000 },
  );

  expect(ranking).toMatchObject({ status: 'unmatched_group', missingKeys: ['transfer'] });
});

test('names no lowest on minor items alone', () => {
  const ranking = rankPair({ basic_services: 3000, urn: 50 }, { urn: 100 });

  expect(ranking).toEqual({ status: 'missing_base_price', missingKeys: ['basic_services'] });
});

test('does not ignore a basic services fee on top of direct cremation', () => {
  const ranking = rankPair(
    { direct_cremation: 900, basic_services: 600 },
    { direct_cremation: 1200 },
    DIRECT,
  );

  expect(ranking).toEqual({ status: 'missing_base_price', missingKeys: ['basic_services'] });
});

test('ranks direct cremation when only one quote confirms that basic services are included', () => {
  const ranking = rankPair(
    { direct_cremation: 900, basic_services: 'included' },
    { direct_cremation: 1200 },
    DIRECT,
  );

  expect(ranking.subtotalsMinorUnits).toEqual([90_000, 120_000]);
});

test('rejects a single quote', () => {
  expect(() => rankQuotes([createQuoteSummary('A', {})])).toThrow('received 1');
});
