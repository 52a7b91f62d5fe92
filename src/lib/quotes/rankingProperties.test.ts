import { createQuoteSummary } from '@tests/support/quoteFactories';
import fc from 'fast-check';

import { compareQuotes } from './compareQuotes';
import { describeRanking } from './describeRanking';
import { rankQuotes } from './rankQuotes';

const PARAMETERS = { seed: 453, numRuns: 300 };
const ITEM_KEYS = ['basic_services', 'transfer', 'viewing', 'hearse', 'urn'];

/** A funeral home has a true price for every item, and presents each in its own way. */
const homeArbitrary = fc.record({
  hasPackage: fc.boolean(),
  items: fc.tuple(
    ...ITEM_KEYS.map((key) =>
      fc.record({
        key: fc.constant(key),
        dollars: fc.integer({ min: 0, max: 9 }),
        status: fc.oneof(
          { arbitrary: fc.constant('priced'), weight: 2 },
          fc.constantFrom('included', 'included', 'declined', 'not_asked'),
        ),
      }),
    ),
  ),
});

function sumDollars(items) {
  return items.reduce((sum, item) => sum + item.dollars, 0);
}

/** Moves the true prices of included items into the package or the basic services fee. */
function createHomeQuote({ hasPackage, items }) {
  const includedDollars = sumDollars(items.filter((item) => item.status === 'included'));
  const answers = items.map(({ key, dollars, status }) => {
    const extraDollars = key === 'basic_services' && !hasPackage ? includedDollars : 0;
    return [key, status === 'priced' ? dollars + extraDollars : status];
  });
  return createQuoteSummary('Home', Object.fromEntries(answers), {
    packagePriceMinorUnits: hasPackage ? includedDollars * 100 : null,
  });
}

/** Skips the samples that cannot be ranked, so that every counted run asserts something. */
function assertForRankedQuotes(assertion) {
  const property = fc.property(fc.array(homeArbitrary, { minLength: 2, maxLength: 5 }), (homes) => {
    const quotes = homes.map(createHomeQuote);
    const ranking = rankQuotes(quotes);
    fc.pre(ranking.status === 'ranked');
    assertion({ homes, quotes, ranking });
  });
  fc.assert(property, PARAMETERS);
}

test('each subtotal is the true price of the same items, however they were bundled', () => {
  assertForRankedQuotes(({ homes, ranking }) => {
    const expectedSubtotals = homes.map(
      ({ items }) =>
        100 *
        sumDollars(
          items.filter(
            ({ key, status }) => ranking.commonKeys.includes(key) && status !== 'declined',
          ),
        ),
    );
    expect(ranking.subtotalsMinorUnits).toEqual(expectedSubtotals);
  });
});

test('an item that any quote did not ask is never compared', () => {
  assertForRankedQuotes(({ homes, ranking }) => {
    const comparedStatuses = homes
      .flatMap(({ items }) => items.filter(({ key }) => ranking.commonKeys.includes(key)))
      .map((item) => item.status);
    expect(comparedStatuses).not.toContain('not_asked');
  });
});

test('the order of the quotes does not change which are lowest', () => {
  assertForRankedQuotes(({ quotes, ranking }) => {
    const { lowestQuotes } = rankQuotes([...quotes].reverse());
    expect([...lowestQuotes].reverse()).toEqual(ranking.lowestQuotes);
  });
});

test('the title is qualified exactly when a lowest quote does not have the lowest total', () => {
  assertForRankedQuotes(({ quotes, ranking }) => {
    const hasHigherTotal = ranking.lowestQuotes.some((lowestQuote) =>
      quotes.some((quote) => quote.totalMinorUnits < lowestQuote.totalMinorUnits),
    );
    const { title } = describeRanking(compareQuotes(quotes, []), String);
    expect(title.endsWith('but not in total')).toBe(hasHigherTotal);
  });
});
