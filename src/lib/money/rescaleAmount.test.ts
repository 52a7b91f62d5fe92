import fc from 'fast-check';

import { rescaleAmount, rescaleParts } from './rescaleAmount';

test.each([
  [500_000, 'USD', 'EUR', 500_000],
  [500_000, 'USD', 'JPY', 5000],
  [5000, 'JPY', 'KWD', 5_000_000],
  [250, 'USD', 'JPY', 3],
  [249, 'USD', 'JPY', 2],
  [49, 'USD', 'JPY', 0],
  [1005, 'KWD', 'USD', 101],
])('rescales %i from %s to %s as %i', (amountMinorUnits, fromCurrency, toCurrency, expected) => {
  expect(rescaleAmount(amountMinorUnits, fromCurrency, toCurrency)).toBe(expected);
});

test('loses nothing on a round trip through a currency with more decimal places', () => {
  const property = fc.property(fc.integer({ min: 1, max: 1_000_000_000 }), (amountMinorUnits) => {
    const rescaledMinorUnits = rescaleAmount(amountMinorUnits, 'USD', 'KWD');
    expect(rescaleAmount(rescaledMinorUnits, 'KWD', 'USD')).toBe(amountMinorUnits);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [
    [5050, 4950],
    [51, 49],
  ],
  [
    [3333, 3334, 3333],
    [33, 34, 33],
  ],
  [
    [90_000, 5030, 5030],
    [900, 51, 50],
  ],
])('rescaleParts rounds the dollar parts %j to the yen parts %j', (parts, expected) => {
  expect(rescaleParts(parts, 'USD', 'JPY')).toEqual(expected);
});
