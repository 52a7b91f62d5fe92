import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { documentCountAtom } from '@/atoms/documents';
import { overallProgressAtom } from '@/atoms/tasks';
import { vendorCountAtom } from '@/atoms/vendors';
import { useBudgetSummary } from '@/hooks/expenses/useBudgetSummary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount } from '@/lib/text/formatCount';

import { SectionTile } from './SectionTile';

export function SectionTiles(): ReactNode {
  const navigation = useAppNavigation();
  const { spentText, budget } = useBudgetSummary();
  const { doneCount, totalCount } = useAtomValue(overallProgressAtom);
  const vendorCount = useAtomValue(vendorCountAtom);
  const documentCount = useAtomValue(documentCountAtom);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <SectionTile
        icon="checkmark-circle-outline"
        title="Checklist"
        detail={`${totalCount - doneCount} open`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Checklist' })}
      />
      <SectionTile
        icon="pie-chart-outline"
        title="Expenses"
        detail={budget?.balanceText ?? `${spentText} spent`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Expenses' })}
      />
      <SectionTile
        icon="people-outline"
        title="Vendors"
        detail={formatCount(vendorCount, 'contact')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Vendors' })}
      />
      <SectionTile
        icon="document-text-outline"
        title="Documents"
        detail={formatCount(documentCount, 'file')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Documents' })}
      />
      <SectionTile
        icon="book-outline"
        title="Resources"
        detail="Grief, legal, veterans, money"
        onPress={() => navigation.navigate('Resources')}
      />
    </View>
  );
}
