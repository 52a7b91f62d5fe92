import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { ledgerAtom } from '@/atoms/expenses';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { LedgerEntry } from '@/lib/expenses/ledger';
import { getPaymentWarnings } from '@/lib/expenses/paymentWarnings';
import type { PaymentDecision } from '@/lib/quotes/quoteChoice';

const DECISION_LABELS: Record<PaymentDecision, string> = {
  transferred: 'It counts toward this quote',
  refunded: 'It was refunded, so remove the payments',
  kept: 'It was not refunded, so keep it as an expense',
};

type PaymentDecisionQuestionProps = {
  chosenExpense: LedgerEntry;
  decisions: PaymentDecision[];
  selectedDecision: PaymentDecision | null;
  onSelect(decision: PaymentDecision): void;
};

export function PaymentDecisionQuestion({
  chosenExpense,
  decisions,
  selectedDecision,
  onSelect,
}: PaymentDecisionQuestionProps): ReactNode {
  const { formatShortMoney } = useMoneyFormat();
  const { balances } = useAtomValue(ledgerAtom);

  const refundWarnings = getPaymentWarnings(
    { savedEntry: chosenExpense, newPayments: [], balances },
    formatShortMoney,
  );

  return (
    <RowGroup
      title={`What about the ${formatShortMoney(chosenExpense.paidMinorUnits)} already paid?`}
      footer={selectedDecision === 'refunded' ? refundWarnings.join(' ') : undefined}
    >
      {decisions.map((decision) => (
        <ChoiceRow
          key={decision}
          label={DECISION_LABELS[decision]}
          isSelected={decision === selectedDecision}
          onPress={() => onSelect(decision)}
        />
      ))}
    </RowGroup>
  );
}
