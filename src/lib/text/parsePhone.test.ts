import fc from 'fast-check';

import { parsePhone } from './parsePhone';

test.each([
  ['', ''],
  [' \u200E ', ''],
  ['988', '988'],
  ['202/555-0143', '202 555-0143'],
  ['030/1234567', '030 1234567'],
  ['202·555·0143', '202-555-0143'],
  ['202•555•0143', '202-555-0143'],
  ['+1 202-555-0143', '+1 202-555-0143'],
  ['\u2068+1 202-555-0143\u2069', '+1 202-555-0143'],
  ['\u202D+1 202-555-0143\u202C', '+1 202-555-0143'],
  ['(202)\u00A0555\u20110143', '202 555-0143'],
  ['202.555.0143.', '202-555-0143'],
  ['202 – 555 – 0143', '202-555-0143'],
  ['tel:+1-202-555-0143', '+1-202-555-0143'],
  ['tel://%2B1%20202%20555%200143', '+1 202 555 0143'],
  ['Phone: 202-555-0143\n', '202-555-0143'],
  ['+44 (0)20 7946 0958', '+44 20 7946 0958'],
  ['0044 (0) 20 7946 0958', '0044 20 7946 0958'],
  ['(+44) 20 7946 0958', '+44 20 7946 0958'],
  ['(020) 7946 0958', '020 7946 0958'],
  ['+39 (0)6 5550 1434', '+39 0 6 5550 1434'],
  ['＋１ ２０２－５５５－０１４３', '+1 202-555-0143'],
  ['٢٠٢٥٥٥٠١٤٣', '2025550143'],
])('parses %j as %j', (text, expected) => {
  expect(parsePhone(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['202-555-0143 x12', 'extension'],
  ['202-555-0143, Ext. 12', 'extension'],
  ['202-555-0143 (ext 12)', 'extension'],
  ['202-555-0143 (12)', 'extension'],
  ['202-555-0143 #12', 'extension'],
  ['202-555-0143,,12', 'extension'],
  ['tel:+12025550143;ext=12', 'extension'],
  ['202-555-0143 202-555-0199', 'more than one number'],
  ['555-0143\n555-0199', 'more than one number'],
  ['555 0143 555 0199', 'more than one number'],
  ['555-0143 or 555-0199', 'more than one number'],
  ['555-0143, 555-0199', 'more than one number'],
  ['202-555-0143/44', 'more than one number'],
  ['202-555-0143\t20001', 'more than one number'],
  ['5550143 - 5550199', 'more than one number'],
  ['988/911', 'more than one number'],
  ['202-555-0143 - 12', 'extension'],
  ['1-800-555-ROSE', 'letters'],
  ['2O2-555-0143', 'letters'],
  ['*67 202-555-0143', 'only digits'],
  ['++1 202-555-0143', 'only digits'],
  ['202-555-0143²', 'only digits'],
  ['12', 'at least 3 digits'],
  ['+ --', 'at least 3 digits'],
  ['tel:', 'at least 3 digits'],
])('rejects %j with a message that says %j', (text, messagePart) => {
  expect(parsePhone(text)).toEqual({ ok: false, error: expect.stringContaining(messagePart) });
});

const acceptedText = fc
  .string({ unit: fc.constantFrom(...'0123456789 ().-+'), minLength: 3, maxLength: 18 })
  .filter((text) => !text.includes('(0)') && parsePhone(text).ok);

test('keeps every digit in order', () => {
  const property = fc.property(acceptedText, (text) => {
    expect(parsePhone(text).value.replace(/\D/g, '')).toBe(text.replace(/\D/g, ''));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('parses its own result unchanged', () => {
  const property = fc.property(acceptedText, (text) => {
    const result = parsePhone(text);
    expect(parsePhone(result.value)).toEqual(result);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
