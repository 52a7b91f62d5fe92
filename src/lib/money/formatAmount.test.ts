import {
  formatAmount,
  formatAmountForInput,
  formatDecimalAmount,
  formatShortAmount,
  getCurrencySymbol,
} from './formatAmount';

test.each([
  [30_000, 'USD', 'en-US', '$300.00'],
  [3, 'USD', 'en-US', '$0.03'],
  [30, 'USD', 'en-US', '$0.30'],
  [-0, 'USD', 'en-US', '$0.00'],
  [-1250, 'USD', 'en-US', '-$12.50'],
  [999_999_999_999, 'USD', 'en-US', '$9,999,999,999.99'],
  [180_000, 'JPY', 'en-US', '¥180,000'],
  [1500, 'IQD', 'en-US', 'IQD\u00A01.500'],
  [123_450, 'EUR', 'de-DE', '1.234,50\u00A0€'],
])(
  'formatAmount formats %i %s in %s as %j',
  (amountMinorUnits, currency, languageTag, expected) => {
    expect(formatAmount(amountMinorUnits, { currency, languageTag })).toBe(expected);
  },
);

test('formatAmount constructs one Intl.NumberFormat for repeated calls', () => {
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');
  formatAmount(100, { currency: 'GBP', languageTag: 'en-GB' });
  formatAmount(250, { currency: 'GBP', languageTag: 'en-GB' });
  expect(constructorSpy).toHaveBeenCalledTimes(1);
  constructorSpy.mockRestore();
});

test.each([
  [20_000, '$200'],
  [20_050, '$200.50'],
])('formatShortAmount formats %i as %j', (amountMinorUnits, expected) => {
  expect(formatShortAmount(amountMinorUnits, { currency: 'USD', languageTag: 'en' })).toBe(
    expected,
  );
});

test.each([
  [123_450, 'USD', '1234.50'],
  [-5, 'USD', '-0.05'],
  [1800, 'JPY', '1800'],
  [5, 'KWD', '0.005'],
])('formatDecimalAmount formats %i %s as %j', (amountMinorUnits, currency, expected) => {
  expect(formatDecimalAmount(amountMinorUnits, currency)).toBe(expected);
});

test.each([
  [500_000, '5000'],
  [8640, '86,40'],
])('formatAmountForInput formats %i as %j', (amountMinorUnits, expected) => {
  const options = { currency: 'EUR', decimalSeparator: ',' };
  expect(formatAmountForInput(amountMinorUnits, options)).toBe(expected);
});

test.each([
  ['USD', 'en-US', '$'],
  ['CAD', 'en-US', 'CA$'],
  ['KWD', 'en-US', 'KWD'],
  ['EUR', 'de-DE', '€'],
  ['DKK', 'da-DK', 'kr.'],
  ['EGP', 'ar-EG', 'ج.م.'],
])('getCurrencySymbol for %s in %s returns %j', (currency, languageTag, expected) => {
  expect(getCurrencySymbol({ currency, languageTag })).toBe(expected);
});
