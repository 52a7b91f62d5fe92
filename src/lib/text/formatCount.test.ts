import { formatCount } from './formatCount';

test.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [2, '2 tasks'],
])('formats %i as %j', (count, expected) => {
  expect(formatCount(count, 'task')).toBe(expected);
});

test('uses an irregular plural', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});
