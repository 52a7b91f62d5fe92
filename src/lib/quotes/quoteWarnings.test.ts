import { createQuoteSummary } from '@tests/support/quoteFactories';

import { getQuoteWarnings } from './quoteWarnings';

test.each([
  [{ kind: 'immediate_burial' }, { basic_services: 500 }, ['A adds a basic services fee']],
  [
    { kind: 'direct_cremation' },
    { basic_services: 500, crematory_fee: 300 },
    ['A adds a basic services fee'],
  ],
  [{ kind: 'immediate_burial' }, { basic_services: 0 }, []],
  [{ kind: 'burial_with_service' }, { basic_services: 500 }, []],
  [
    { kind: 'direct_cremation', requiresCasket: true },
    { crematory_fee: 300 },
    ['A says you need a casket'],
  ],
  [{ kind: 'cremation_with_service' }, { basic_services: 500 }, ['No crematory fee from A yet']],
  [{ kind: 'direct_cremation' }, { direct_cremation: 900, crematory_fee: 'included' }, []],
  [
    { kind: 'immediate_burial', packagePriceMinorUnits: 199_500 },
    { immediate_burial: 1995 },
    ['A has two main prices'],
  ],
])('warns about %j with %j: %j', (overrides, answers, expectedTitles) => {
  const warnings = getQuoteWarnings(createQuoteSummary('A', answers, overrides));

  expect(warnings.map(({ title }) => title)).toEqual(expectedTitles);
});
