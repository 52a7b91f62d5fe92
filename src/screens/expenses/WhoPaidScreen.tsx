import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';

import { ledgerAtom } from '@/atoms/expenses';
import { RoundButton } from '@/components/buttons/RoundButton';
import { AmountHeading } from '@/components/expenses/AmountHeading';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { PersonBalanceCard } from '@/components/expenses/PersonBalanceCard';
import { TotalAmount } from '@/components/expenses/TotalAmount';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/layout/ListScreen';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { getWhoPaidRows, type WhoPaidRow } from '@/lib/expenses/whoPaidRows';
import type { ScreenProps } from '@/lib/types/routes';

function renderRow({ item: row }: { item: WhoPaidRow }): ReactElement {
  if (row.type === 'person') return <PersonBalanceCard balance={row.balance} />;
  if (row.type === 'expense') {
    return <ExpenseRow entry={row.entry} partMinorUnits={row.partMinorUnits} />;
  }
  return (
    <AmountHeading title={row.title} detail={row.detail} amountMinorUnits={row.amountMinorUnits} />
  );
}

export function WhoPaidScreen({ navigation }: ScreenProps<'WhoPaid'>): ReactNode {
  const ledger = useAtomValue(ledgerAtom);
  const { formatShortMoney } = useMoneyFormat();

  const rows = getWhoPaidRows(ledger);
  const hasRows = rows.length > 0;

  return (
    <ListScreen
      variant="page"
      title="Who paid"
      headerButton={
        hasRows && (
          <RoundButton
            icon="share-outline"
            label="Export statement"
            onPress={() => navigation.navigate('StatementExport')}
          />
        )
      }
      items={rows}
      renderItem={renderRow}
      listHeader={
        hasRows ? (
          <TotalAmount
            amountText={formatShortMoney(ledger.paidMinorUnits)}
            caption={`paid of ${formatShortMoney(ledger.totalMinorUnits)}`}
          />
        ) : null
      }
      emptyState={
        <EmptyState
          message="No expenses yet"
          detail="Add an expense and say who paid. What each person is owed will show here."
          button={{ label: 'Add expense', onPress: () => navigation.navigate('ExpenseEdit', {}) }}
        />
      }
    />
  );
}
