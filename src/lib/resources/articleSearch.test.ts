import { createArticleSearch } from './articleSearch';

const ARTICLES = [
  {
    id: 'debts',
    topic: 'legal',
    title: 'Debts',
    summary: '',
    bodyMarkdown: "Ask the **probate** court about the person's [loans](https://agency.example).",
  },
  { id: 'wills', topic: 'legal', title: 'Wills and probate', summary: '', bodyMarkdown: '' },
];

function searchIds(query) {
  return createArticleSearch(ARTICLES)(query).map(({ articles }) => articles.map(({ id }) => id));
}

test('groups every article by topic for a blank query', () => {
  expect(createArticleSearch(ARTICLES)(' ')).toContainEqual({
    title: 'Legal guidance',
    articles: ARTICLES,
  });
});

test('puts title matches before body matches', () => {
  expect(searchIds('PROBATE')).toEqual([['wills'], ['debts']]);
});

test('matches a curly apostrophe with a straight one', () => {
  expect(searchIds('person’s loans')).toEqual([['debts']]);
});

test('ignores the targets of links', () => {
  expect(searchIds('agency')).toEqual([]);
});

test('reads no body before the first search', () => {
  const getBody = jest.fn();
  const article = Object.defineProperty({ topic: 'legal' }, 'bodyMarkdown', { get: getBody });

  createArticleSearch([article])('');

  expect(getBody).not.toHaveBeenCalled();
});
