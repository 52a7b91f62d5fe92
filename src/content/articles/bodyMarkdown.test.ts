import { ARTICLES, findArticle } from '.';

const LINK_PATTERN = /\[([^\]]+)\]\(([^)]+)\)/g;

const UNSUPPORTED_SYNTAX = [
  ['level 1 heading', /^# /m],
  ['heading below level 3', /^#{4}/m],
  ['table', /\|/],
  ['HTML or block quote', /[<>]/],
  ['code', /`/],
];

function extractLinks(markdown) {
  return [...markdown.matchAll(LINK_PATTERN)].map(([, text, url]) => ({ text, url }));
}

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

describe.each(ARTICLES)('$id', ({ bodyMarkdown }) => {
  const links = extractLinks(bodyMarkdown);

  test('has 300 to 700 words', () => {
    const wordCount = bodyMarkdown.split(/\s+/).filter((token) => /[a-z]/i.test(token)).length;

    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(700);
  });

  test('ends with a list of official pages', () => {
    expect(bodyMarkdown).toMatch(
      /\n## Official pages to check\n\n([^#\n]+\n\n)?(- \[.+\]\(https:\/\/.+\)\n)+$/,
    );
  });

  // One non-ASCII character makes Hermes store the whole string at two bytes a character.
  test('contains only ASCII', () => {
    expect(bodyMarkdown).not.toMatch(/[^\n -~]/);
  });

  test('has no exclamation mark, and therefore no image', () => {
    expect(bodyMarkdown).not.toContain('!');
  });

  test.each(UNSUPPORTED_SYNTAX)('has no %s', (_syntaxName, pattern) => {
    expect(bodyMarkdown).not.toMatch(pattern);
  });

  test('links only to https, tel and article URLs', () => {
    expect(links.filter(({ url }) => !/^(https:\/\/|tel:|article:)/.test(url))).toEqual([]);
  });

  test('links only to articles that exist', () => {
    const brokenLinks = links
      .filter(({ url }) => url.startsWith('article:'))
      .filter(({ url }) => findArticle(url.replace('article:', '')) === null);

    expect(brokenLinks).toEqual([]);
  });

  test('dials the digits that each phone link displays', () => {
    const mismatchedLinks = links
      .filter(({ url }) => url.startsWith('tel:'))
      .filter(({ text, url }) => extractDigits(text) !== extractDigits(url));

    expect(mismatchedLinks).toEqual([]);
  });

  test('has no ten-digit phone number outside a link', () => {
    expect(bodyMarkdown.replace(LINK_PATTERN, '')).not.toMatch(/\d{3}\W{1,2}\d{3}\W\d{4}/);
  });
});
