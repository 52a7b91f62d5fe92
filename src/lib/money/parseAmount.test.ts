import { parseAmount } from './parseAmount';

const USD = { currency: 'USD', decimalSeparator: '.' };

function createFailure(messagePart) {
  return { ok: false, error: expect.stringContaining(messagePart) };
}

test.each([
  ['300', 30_000],
  ['0.03', 3],
  ['0.3', 30],
  ['.5', 50],
  ['5.', 500],
  ['007', 700],
  ['19.99', 1999],
  ['86,40', 8640],
  ['4,100', 410_000],
  ['1,234,567.89', 123_456_789],
  ['1.234.567,89', 123_456_789],
  ['12,34,567.89', 123_456_789],
  ['1 234\u00A0567,89', 123_456_789],
  ['1\u202F234', 123_400],
  ["1'234.50", 123_450],
  ['1’234.50', 123_450],
  ['$.50', 50],
  [' $ 1,200 \n', 120_000],
  ['1200$', 120_000],
  ['US$1,200', 120_000],
  ['$1,200 usd', 120_000],
  ['1200 dollars', 120_000],
  ['\u2068\u200E$1,200\u200B\u2069', 120_000],
  ['＄１，２００．５０', 120_050],
  ['١٬٢٠٠٫٥٠', 120_050],
  ['۱۲۰۰', 120_000],
  ['10,000,000', 1_000_000_000],
])('parses %j as %i cents', (text, expected) => {
  expect(parseAmount(text, USD)).toEqual({ ok: true, value: expected });
});

test.each([
  ['86,40', 'EUR', ',', 8640],
  ['86.40', 'EUR', ',', 8640],
  ['4.100 €', 'EUR', ',', 410_000],
  ['1.250,- €', 'EUR', ',', 125_000],
  ['Fr. 50.–', 'CHF', '.', 5000],
  ['Rs.50', 'INR', '.', 5000],
  ['₹1,50,000/-', 'INR', '.', 15_000_000],
  ['50,00 $ CA', 'CAD', ',', 5000],
  ['180000', 'JPY', '.', 180_000],
  ['1800.00', 'JPY', '.', 1800],
  ['１８０，０００円', 'JPY', '.', 180_000],
  ['1.234', 'KWD', '.', 1234],
  ['١٫٢٣٤', 'KWD', '٫', 1234],
  ['1,234', 'TND', ',', 1234],
])('parses %j in %s with the separator %j as %i', (text, currency, decimalSeparator, expected) => {
  expect(parseAmount(text, { currency, decimalSeparator })).toEqual({ ok: true, value: expected });
});

test.each(['', '  ', '\u200B'])('rejects the blank text %j', (text) => {
  expect(parseAmount(text, USD)).toEqual({ ok: false, error: 'Enter an amount.' });
});

test.each(['0', '0.00', '$0', '.0'])('rejects %j as zero', (text) => {
  expect(parseAmount(text, USD)).toEqual(createFailure('greater than zero'));
});

test.each(['-5', '−5', '-$5', '$-5', '5-', '($5.00)'])('rejects %j as negative', (text) => {
  expect(parseAmount(text, USD)).toEqual(createFailure('cannot be negative'));
});

test.each(['10,000,000.01', '99999999999999999999999'])('rejects %j as too large', (text) => {
  expect(parseAmount(text, USD)).toEqual(createFailure('10,000,000 or less'));
});

test.each(['0.005', '1234.567', '1,234.567', '12,5000'])('rejects the decimals of %j', (text) => {
  expect(parseAmount(text, USD)).toEqual(createFailure('2 decimal places'));
});

test('rejects a fraction in a currency that has none', () => {
  expect(parseAmount('1800.5', { ...USD, currency: 'JPY' })).toEqual(createFailure('whole number'));
});

test.each(['€50', '50 EUR', 'CA$50', '$50 CAD', '50 R$', '50 zł', '50 pounds'])(
  'rejects %j as another currency',
  (text) => {
    expect(parseAmount(text, USD)).toEqual(createFailure('Enter the amount in USD'));
  },
);

test.each([
  ['4.100', 'USD', '.', 'Enter 4100 or 4.10.'],
  ['4,100', 'EUR', ',', 'Enter 4100 or 4,10.'],
  ['4.000', 'JPY', '.', 'Enter 4000 or 4.'],
  ['4,100', 'KWD', '.', 'Enter 4100 or 4.100.'],
])(
  'rejects %j in %s with the separator %j as ambiguous',
  (text, currency, decimalSeparator, hint) => {
    expect(parseAmount(text, { currency, decimalSeparator })).toEqual(createFailure(hint));
  },
);

test.each(['USD', 'MMK'])('rejects the abbreviation "5k" in %s', (currency) => {
  expect(parseAmount('5k', { ...USD, currency })).toEqual(createFailure('in full'));
});

test.each([
  '$',
  '.',
  'abc',
  '1e3',
  '0x10',
  '1O0',
  '5²',
  '5½',
  '50%',
  '1..5',
  '1.2.3',
  '1,23,4',
  '12 50',
  '1,234,56',
  '1,234 567',
  '100-200',
  '$50 + $20',
  '5$5',
  '5/1/2027',
  '100\n200',
  '100\t200',
])('rejects %j as malformed', (text) => {
  expect(parseAmount(text, USD)).toEqual(createFailure('does not look like an amount'));
});
