import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { chartDataAtom } from '@/atoms/expenses';
import { AppText } from '@/components/text/AppText';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { CATEGORIES } from '@/lib/expenses/categories';

import { CategoryDot } from './CategoryDot';
import { PieChart } from './PieChart';

export function SpendingChart(): ReactNode {
  const { slices, legend } = useAtomValue(chartDataAtom);
  const { formatShortMoney } = useMoneyFormat();
  const isCompact = useIsCompactLayout();

  const legendRows = legend.map(({ category, amountMinorUnits, percent }) => ({
    category,
    label: CATEGORIES[category].label,
    amountText: formatShortMoney(amountMinorUnits),
    percentText: percent === 0 ? '<1%' : `${percent}%`,
  }));

  return (
    <View className={`items-center gap-4 ${isCompact ? '' : 'flex-row'}`}>
      <PieChart slices={slices} />
      <View className={`gap-2 ${isCompact ? 'self-stretch' : 'flex-1'}`}>
        {legendRows.map(({ category, label, amountText, percentText }) => (
          <View
            key={category}
            accessible
            aria-label={`${label}, ${amountText}, ${percentText}`}
            className="flex-row items-center gap-1.5"
          >
            <CategoryDot category={category} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1">
              <AppText variant="secondary" color="text" className="shrink">
                {label}
              </AppText>
              <AppText variant="strong" className="shrink">
                {amountText}
              </AppText>
            </View>
            <AppText variant="secondary" className="min-w-8 text-right">
              {percentText}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
