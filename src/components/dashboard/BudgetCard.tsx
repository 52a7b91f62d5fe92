import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { useBudgetSummary } from '@/hooks/expenses/useBudgetSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function BudgetCard(): ReactNode {
  const navigation = useAppNavigation();
  const { spentText, budget } = useBudgetSummary();

  const alert = budget?.alert;
  const label = budget
    ? `${budget.bar.label}, ${alert?.title ?? budget.balanceText}`
    : `${spentText} spent, Set budget`;

  function handlePress(): void {
    if (budget) navigation.navigate('Tabs', { screen: 'Expenses' });
    else navigation.navigate('BudgetEdit');
  }

  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      className="gap-2 rounded-2xl bg-surface p-4"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="secondary" className="shrink">
          <AppText variant="strong">{spentText}</AppText>{' '}
          {budget ? `of ${budget.totalText}` : 'spent'}
        </AppText>
        <AppText variant="strong" color={alert?.tone ?? 'primary'}>
          {budget ? `${budget.percent}%` : 'Set budget'}
        </AppText>
      </View>
      {budget && <ProgressBar {...budget.bar} />}
      {alert && (
        <View className="flex-row items-center gap-1.5">
          <AppIcon name="alert-circle-outline" size={18} color={alert.tone} />
          <AppText variant="secondary" color={alert.tone} className="shrink">
            {alert.title}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
