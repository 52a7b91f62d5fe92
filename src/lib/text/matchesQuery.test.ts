import { createQueryMatcher, getSearchText, matchesQuery } from './matchesQuery';

test.each([
  ['floreria', 'Florería Jardín'],
  ['JARDÍN', 'Floreria Jardin'],
  ['jard flor', 'Florería Jardín'],
  ['soren', 'Søren'],
  ['strasse', 'Hauptstraße'],
  ['lodz', 'Łódź'],
  ['duc', 'Đức'],
  ['isik', 'İşık'],
  ['ΚΩΣ', 'Κώστας'],
  ["o'brien", 'O’Brien'],
  ['o’brien', "O'Brien"],
  ['obrien', "O'Brien"],
  ['st. mary', 'St Mary’s'],
  ['salem, or', 'Salem OR'],
  ['\u200Eoak\u00A0hill ', 'Oak Hill'],
  ['  ', 'Oak Hill'],
])('%j matches %j', (query, field) => {
  expect(matchesQuery(query, [field])).toBe(true);
});

test.each(['elm', 'oak elm', '.*', 'null', 'hillsalem'])('%j matches nothing', (query) => {
  expect(matchesQuery(query, ['Oak Hill', 'Salem', null])).toBe(false);
});

test('matches words that are in different fields', () => {
  expect(matchesQuery('salem oak', ['Oak Hill', null, 'Salem'])).toBe(true);
});

test('filters search text that was computed in advance', () => {
  const searchTexts = [['Oak Hill'], ['Florería Jardín']].map(getSearchText);
  expect(searchTexts.map(createQueryMatcher('Jardin'))).toEqual([false, true]);
});
