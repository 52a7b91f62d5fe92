import { compareText } from './compareText';

test('sorts without regard to case or accents', () => {
  expect(['Zion', 'Évora', 'ash', 'Fern'].sort(compareText)).toEqual([
    'ash',
    'Évora',
    'Fern',
    'Zion',
  ]);
});

test('sorts numbers by value', () => {
  expect(compareText('Copy 2', 'Copy 10')).toBeLessThan(0);
});
