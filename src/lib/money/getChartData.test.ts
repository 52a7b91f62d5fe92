import fc from 'fast-check';

import { EXPENSE_CATEGORIES } from '@/lib/types/expense';

import { getChartData } from './getChartData';
import { sumAmounts } from './sumAmounts';

function createChart(amountsByCategory) {
  return getChartData(
    Object.entries(amountsByCategory).map(([category, amountMinorUnits]) => ({
      category,
      amountMinorUnits,
    })),
  );
}

test('lays the slices end to end', () => {
  expect(createChart({ venue: 700, flowers: 300 }).slices).toEqual([
    { category: 'venue', amountMinorUnits: 700, startFraction: 0, endFraction: 0.7 },
    { category: 'flowers', amountMinorUnits: 300, startFraction: 0.7, endFraction: 1 },
  ]);
});

test('is empty with no spending', () => {
  expect(createChart({})).toEqual({ slices: [], legend: [] });
});

test('merges slices under 2% with the "other" category', () => {
  expect(createChart({ venue: 900, other: 71, flowers: 19, legal: 10 }).slices).toMatchObject([
    { category: 'venue', amountMinorUnits: 900 },
    { category: 'other', amountMinorUnits: 100 },
  ]);
});

test('keeps a slice of exactly 2%', () => {
  expect(createChart({ venue: 980, flowers: 20 }).slices[1].category).toBe('flowers');
});

test('lists a merged category separately in the legend', () => {
  expect(createChart({ venue: 990, flowers: 10 }).legend).toEqual([
    { category: 'venue', amountMinorUnits: 990, percent: 99 },
    { category: 'flowers', amountMinorUnits: 10, percent: 1 },
  ]);
});

const totalsByCategory = fc.dictionary(
  fc.constantFrom(...EXPENSE_CATEGORIES),
  fc.integer({ min: 1, max: 1_000_000_000_000 }),
  { minKeys: 1 },
);

test('gives legend percentages that add up to 100', () => {
  const property = fc.property(totalsByCategory, (totals) => {
    expect(createChart(totals).legend.reduce((sum, entry) => sum + entry.percent, 0)).toBe(100);
  });
  fc.assert(property, { seed: 1 });
});

test('keeps the whole amount in the slices', () => {
  const property = fc.property(totalsByCategory, (totals) => {
    const expected = Object.values(totals).reduce((sum, total) => sum + total, 0);
    expect(sumAmounts(createChart(totals).slices)).toBe(expected);
  });
  fc.assert(property, { seed: 1 });
});
