import { CURRENCIES, getCurrencyExponent, getDefaultCurrency } from './currencies';

test('lists each code once, in order', () => {
  const codes = CURRENCIES.map(({ code }) => code);
  expect(codes).toEqual([...new Set(codes)].sort());
});

test.each([
  ['JPY', 0],
  ['USD', 2],
  ['IDR', 2],
  ['KWD', 3],
  ['IQD', 3],
])('gives %s the exponent %i', (code, expected) => {
  expect(getCurrencyExponent(code)).toBe(expected);
});

test('throws for the exponent of an unknown code', () => {
  expect(() => getCurrencyExponent('XXX')).toThrow('received "XXX"');
});

test.each([
  ['EUR', 'EUR'],
  ['XXX', 'USD'],
  [null, 'USD'],
])('maps the device currency %j to the default %s', (deviceCurrencyCode, expected) => {
  expect(getDefaultCurrency(deviceCurrencyCode)).toBe(expected);
});
