import fc from 'fast-check';

import { getBudgetLevel, getBudgetStatus } from './getBudgetStatus';

test.each([
  [0, 'within', 0],
  [398_000, 'within', 79],
  [399_999, 'within', 79],
  [400_000, 'approaching', 80],
  [410_000, 'approaching', 82],
  [500_000, 'approaching', 100],
  [500_001, 'over', 101],
  [520_000, 'over', 104],
])('rates %i of 500000 as %s at %i percent', (spentMinorUnits, level, percent) => {
  expect(getBudgetStatus(spentMinorUnits, 500_000)).toMatchObject({ level, percent });
});

test.each([
  [410_000, 90_000, 0],
  [500_000, 0, 0],
  [520_000, 0, 20_000],
])(
  'reports %i of 500000 as %i remaining and %i over',
  (spent, remainingMinorUnits, overMinorUnits) => {
    expect(getBudgetStatus(spent, 500_000)).toMatchObject({ remainingMinorUnits, overMinorUnits });
  },
);

test('throws for a budget of zero', () => {
  expect(() => getBudgetLevel(100, 0)).toThrow('budgetMinorUnits must be positive');
});

test('displays a percentage that has the same level as the exact ratio', () => {
  const amount = fc.integer({ min: 5000, max: 10_000 });
  const property = fc.property(amount, amount, (spentMinorUnits, budgetMinorUnits) => {
    const { level, percent } = getBudgetStatus(spentMinorUnits, budgetMinorUnits);
    expect(getBudgetLevel(percent, 100)).toBe(level);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
