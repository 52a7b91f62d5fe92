import type { CategoryTotal } from '@/lib/types/expense';

import { apportionTotal } from './apportionTotal';
import { sumAmounts } from './sumAmounts';

/** The fractions are of a full turn: the first slice starts at 0 and the last ends at 1. */
export type ChartSlice = CategoryTotal & { startFraction: number; endFraction: number };

/** The whole percentages of a legend add up to 100. A very small category can have 0. */
type LegendEntry = CategoryTotal & { percent: number };

export type ChartData = { slices: ChartSlice[]; legend: LegendEntry[] };

const MIN_SLICE_PERCENT = 2;

/** Merges the totals under `MIN_SLICE_PERCENT` with the `other` category, and puts it last. */
function mergeSmallTotals(totals: readonly CategoryTotal[]): CategoryTotal[] {
  const sumMinorUnits = sumAmounts(totals);
  const largeTotals = totals.filter(
    ({ category, amountMinorUnits }) =>
      category !== 'other' && amountMinorUnits * 100 >= sumMinorUnits * MIN_SLICE_PERCENT,
  );
  const otherMinorUnits = sumMinorUnits - sumAmounts(largeTotals);
  if (otherMinorUnits === 0) return largeTotals;
  return [...largeTotals, { category: 'other', amountMinorUnits: otherMinorUnits }];
}

function getSlices(totals: readonly CategoryTotal[]): ChartSlice[] {
  const sumMinorUnits = sumAmounts(totals);
  let cumulativeMinorUnits = 0;
  return totals.map((total) => {
    const startFraction = cumulativeMinorUnits / sumMinorUnits;
    cumulativeMinorUnits += total.amountMinorUnits;
    return { ...total, startFraction, endFraction: cumulativeMinorUnits / sumMinorUnits };
  });
}

function getLegend(totals: readonly CategoryTotal[]): LegendEntry[] {
  const weights = totals.map((total) => total.amountMinorUnits);
  const percents = apportionTotal(100, weights);
  return totals.map((total, index) => ({ ...total, percent: percents[index] ?? 0 }));
}

/** Returns the pie slices and the legend in the order of `totals`, whose amounts are positive. */
export function getChartData(totals: readonly CategoryTotal[]): ChartData {
  if (totals.length === 0) return { slices: [], legend: [] };
  return { slices: getSlices(mergeSmallTotals(totals)), legend: getLegend(totals) };
}
