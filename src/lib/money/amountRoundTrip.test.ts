import fc from 'fast-check';

import { CURRENCIES, getCurrencyExponent } from './currencies';
import { formatAmount, formatAmountForInput } from './formatAmount';
import { parseAmount } from './parseAmount';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };

function createAmountArbitrary(currencies) {
  return fc.constantFrom(...currencies).chain((currency) =>
    fc.record({
      currency: fc.constant(currency),
      amountMinorUnits: fc
        .integer({ min: 1, max: 7 + getCurrencyExponent(currency) })
        .chain((digitCount) => fc.integer({ min: 1, max: 10 ** digitCount })),
    }),
  );
}

const ALL_CODES = CURRENCIES.map(({ code }) => code);

test.each(['.', ',', '٫'])('reads back input text with the separator %j', (decimalSeparator) => {
  const property = fc.property(
    createAmountArbitrary(ALL_CODES),
    ({ currency, amountMinorUnits }) => {
      const options = { currency, decimalSeparator };
      const text = formatAmountForInput(amountMinorUnits, options);
      expect(parseAmount(text, options)).toEqual({ ok: true, value: amountMinorUnits });
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['en-US', '.', ALL_CODES],
  ['de-DE', ',', ['EUR', 'USD', 'JPY', 'KWD']],
  ['fr-FR', ',', ['EUR', 'USD', 'TND', 'XOF']],
  ['fr-CA', ',', ['CAD', 'USD']],
  ['de-CH', '.', ['CHF']],
  ['da-DK', ',', ['DKK']],
  ['pt-BR', ',', ['BRL']],
  ['en-IN', '.', ['INR']],
  ['ja-JP', '.', ['JPY']],
  ['ar-EG', '٫', ['EGP', 'KWD']],
])('reads back an amount displayed in %s', (languageTag, decimalSeparator, currencies) => {
  const property = fc.property(
    createAmountArbitrary(currencies),
    ({ currency, amountMinorUnits }) => {
      const text = formatAmount(amountMinorUnits, { currency, languageTag });
      expect(parseAmount(text, { currency, decimalSeparator }).value).toBe(amountMinorUnits);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('either reads exactly or rejects an amount pasted from another locale', () => {
  const property = fc.property(
    createAmountArbitrary(['USD', 'JPY', 'KWD']),
    fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN'),
    fc.constantFrom('.', ','),
    ({ currency, amountMinorUnits }, languageTag, decimalSeparator) => {
      const text = formatAmount(amountMinorUnits, { currency, languageTag });
      const result = parseAmount(text, { currency, decimalSeparator });
      fc.pre(result.ok);
      expect(result.value).toBe(amountMinorUnits);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
