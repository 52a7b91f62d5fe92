import { parseTags } from './parseTags';

const TEN_TAGS = [...'abcdefghij'];

test.each([
  ['', []],
  [' , ,', []],
  [' Legal ,  Life   Insurance,', ['legal', 'life insurance']],
  ['will, WILL,\u200Bwill', ['will']],
  ['caf\u00E9, cafe\u0301', ['caf\u00E9']],
  ['bank\r\nestate', ['bank', 'estate']],
  ['保険、銀行，税', ['保険', '銀行', '税']],
])('parses %j as %j', (text, expected) => {
  expect(parseTags(text)).toEqual({ ok: true, value: expected });
});

test.each(['a', '🌹'])('accepts a tag of 24 %j characters', (character) => {
  const tag = character.repeat(24);
  expect(parseTags(tag)).toEqual({ ok: true, value: [tag] });
});

test('names a tag of 25 characters in the error', () => {
  const tag = 'a'.repeat(25);
  expect(parseTags(`will, ${tag}`)).toEqual({ ok: false, error: expect.stringContaining(tag) });
});

test('counts tags after merging duplicates', () => {
  expect(parseTags([...TEN_TAGS, 'A'].join())).toEqual({ ok: true, value: TEN_TAGS });
});

test('rejects an eleventh tag', () => {
  expect(parseTags([...TEN_TAGS, 'k'].join())).toEqual({
    ok: false,
    error: 'A document can have up to 10 tags. Remove 1.',
  });
});
