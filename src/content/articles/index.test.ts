import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DateTime } from 'luxon';

import { ARTICLE_TOPICS } from '@/lib/types/article';

import { ARTICLES, findArticle } from '.';

test('indexes every Markdown file exactly once', () => {
  const fileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.md'));

  expect(ARTICLES.map(({ id }) => `${id}.md`).sort()).toEqual(fileNames.sort());
});

test.each(ARTICLE_TOPICS)('has at least 3 articles in the topic "%s"', (topic) => {
  expect(ARTICLES.filter((article) => article.topic === topic).length).toBeGreaterThanOrEqual(3);
});

test('finds an article by its id', () => {
  expect(findArticle('funeral-rule')).toMatchObject({ id: 'funeral-rule', topic: 'legal' });
});

test('returns null for an unknown id', () => {
  expect(findArticle('unknown-article')).toBeNull();
});

describe.each(ARTICLES)('$id', ({ id, title, summary, writtenOn, bodyMarkdown }) => {
  // Jest's transform cache does not track inlined files: pass --no-cache after editing one.
  test('has the body of the file that its id names', () => {
    expect(bodyMarkdown).toBe(readFileSync(join(__dirname, `${id}.md`), 'utf8'));
  });

  test('has a title of at most 40 characters, without exclamation marks', () => {
    expect(title).toMatch(/^[^!\n]{1,40}$/);
  });

  test('has a summary of at most 70 characters, without exclamation marks', () => {
    expect(summary).toMatch(/^[^!\n]{1,70}$/);
  });

  test('has a valid calendar date in writtenOn', () => {
    expect(DateTime.fromISO(writtenOn).toISODate()).toBe(writtenOn);
  });
});
