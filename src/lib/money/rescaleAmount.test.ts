import fc from 'fast-check';

import { rescaleAmount } from './rescaleAmount';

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
