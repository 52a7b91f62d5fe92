import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { PersonBalance } from '@/lib/expenses/ledger';
import { REPAYMENT_SOURCE_LABELS } from '@/lib/expenses/repaymentSources';

import { AmountLine } from './AmountLine';

type PersonBalanceCardProps = {
  balance: PersonBalance;
};

export function PersonBalanceCard({ balance }: PersonBalanceCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormat();
  const { formatMoney } = useMoneyFormat();

  const { person, outstandingMinorUnits } = balance;
  const lines = [
    { label: 'Paid', amountText: formatMoney(balance.paidMinorUnits) },
    { label: 'Repaid', amountText: formatMoney(balance.repaidMinorUnits) },
    {
      label: outstandingMinorUnits < 0 ? 'Repaid more than paid' : 'Outstanding',
      amountText: formatMoney(Math.abs(outstandingMinorUnits)),
      isTotal: true,
    },
  ];
  const spokenLines = lines.map(({ label, amountText }) => `${label} ${amountText}`);

  function openRepayment(repaymentId?: string): void {
    navigation.navigate('RepaymentEdit', { personId: person.id, repaymentId });
  }

  return (
    <View className="pb-3">
      <RowGroup>
        <View
          accessible
          aria-label={[person.name, ...spokenLines].join(', ')}
          className="gap-1 py-4"
        >
          <AppText variant="heading">{person.name}</AppText>
          {lines.map((line) => (
            <AmountLine key={line.label} {...line} />
          ))}
        </View>
        {balance.repayments.map(({ id, source, date, amountMinorUnits }) => (
          <ButtonRow
            key={id}
            icon="return-down-back-outline"
            label={`${REPAYMENT_SOURCE_LABELS[source]}, ${formatDate(date)}`}
            spokenLabel={`Repaid to ${person.name}, ${REPAYMENT_SOURCE_LABELS[source]}, ${formatDate(date)}`}
            value={formatMoney(amountMinorUnits)}
            onPress={() => openRepayment(id)}
          />
        ))}
        <ButtonRow
          icon="add-circle-outline"
          label={`Record a repayment to ${person.name}`}
          hasChevron={false}
          onPress={() => openRepayment()}
        />
      </RowGroup>
    </View>
  );
}
