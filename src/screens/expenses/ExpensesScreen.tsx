import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ledgerAtom } from '@/atoms/expenses';
import { MenuButton } from '@/components/buttons/MenuButton';
import { BudgetSummary } from '@/components/expenses/BudgetSummary';
import { CategoryFilter } from '@/components/expenses/CategoryFilter';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { SpendingChart } from '@/components/expenses/SpendingChart';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/layout/ListScreen';
import type { MenuAction } from '@/components/sheets/MenuSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LedgerEntry } from '@/lib/expenses/ledger';
import type { ExpenseCategory } from '@/lib/types/expense';

function renderEntry({ item: entry }: { item: LedgerEntry }): ReactElement {
  return <ExpenseRow entry={entry} />;
}

export function ExpensesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { entries, categoryTotals } = useAtomValue(ledgerAtom);

  const [selectedCategory, setSelectedCategory] = useState<ExpenseCategory | null>(null);

  const hasExpenses = entries.length > 0;
  const categoryEntries = entries.filter((entry) => entry.category === selectedCategory);
  const isFiltered = categoryEntries.length > 0;
  const addButton = { label: 'Add expense', onPress: handleAdd };
  const menuActions: MenuAction[] = [
    { label: 'Who paid', icon: 'people-outline', onPress: () => navigation.navigate('WhoPaid') },
    {
      label: 'Export statement',
      icon: 'share-outline',
      onPress: () => navigation.navigate('StatementExport'),
    },
    {
      label: 'Budget and currency',
      icon: 'wallet-outline',
      onPress: () => navigation.navigate('BudgetEdit'),
    },
  ];

  function handleAdd(): void {
    // A filter could hide the new expense.
    setSelectedCategory(null);
    navigation.navigate('ExpenseEdit', {});
  }

  return (
    <ListScreen
      variant="root"
      title="Expenses"
      headerButton={<MenuButton title="Expense options" actions={menuActions} />}
      floatingButton={hasExpenses ? { icon: 'add', ...addButton } : undefined}
      items={isFiltered ? categoryEntries : entries}
      renderItem={renderEntry}
      listHeader={
        <View className="gap-3 pb-2">
          <BudgetSummary />
          {hasExpenses && <SpendingChart />}
          {categoryTotals.length > 1 && (
            <CategoryFilter
              categories={categoryTotals.map((total) => total.category)}
              selectedCategory={isFiltered ? selectedCategory : null}
              onSelect={setSelectedCategory}
            />
          )}
        </View>
      }
      emptyState={
        <EmptyState
          message="No expenses yet"
          detail="Note each cost as it comes, with its receipt and who paid."
          button={addButton}
        />
      }
    />
  );
}
