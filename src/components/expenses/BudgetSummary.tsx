import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { useBudgetSummary } from '@/hooks/expenses/useBudgetSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { TotalAmount } from './TotalAmount';

export function BudgetSummary(): ReactNode {
  const navigation = useAppNavigation();
  const { spentText, budget } = useBudgetSummary();

  return (
    <View>
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <TotalAmount amountText={spentText} caption={budget ? `of ${budget.totalText}` : 'spent'} />
        <View className="-mx-3">
          <PillButton
            variant="plain"
            label={budget ? 'Edit budget' : 'Set budget'}
            onPress={() => navigation.navigate('BudgetEdit')}
          />
        </View>
      </View>
      {budget && (
        <View className="gap-3">
          <ProgressBar {...budget.bar} />
          {budget.alert ? (
            <Notice
              {...budget.alert}
              detail={budget.alert.tone === 'warning' ? budget.balanceText : undefined}
            />
          ) : (
            <AppText variant="secondary">{budget.balanceText}</AppText>
          )}
        </View>
      )}
    </View>
  );
}
