import { normalizeLine } from './normalizeLine';

test.each([
  '  Oak   Hill ',
  'Oak\r\n\tHill',
  'Oak\u00A0Hill\u0000',
  '\uFEFF\u2068Oak \u200B Hill\u2069\u200E',
])('normalizes %j', (text) => {
  expect(normalizeLine(text)).toBe('Oak Hill');
});

test.each(['👩\u200D👧', 'گل\u200Cها'])('keeps the joiner in %j', (text) => {
  expect(normalizeLine(text)).toBe(text);
});
