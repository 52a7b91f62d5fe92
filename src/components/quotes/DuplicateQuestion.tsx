import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { CATEGORIES } from '@/lib/expenses/categories';
import type { LedgerEntry } from '@/lib/expenses/ledger';

const MERGE_TEXT =
  'Its payments, note and receipt move to this bill. A second receipt goes to Documents.';

type DuplicateQuestionProps = {
  entry: LedgerEntry;
  /** Undefined until the user answers. */
  isPartOfBill: boolean | undefined;
  onAnswer(isPartOfBill: boolean): void;
};

export function DuplicateQuestion({
  entry,
  isPartOfBill,
  onAnswer,
}: DuplicateQuestionProps): ReactNode {
  const { formatShortMoney } = useMoneyFormat();
  const { formatDate } = useDateFormat();

  const amountText = formatShortMoney(entry.amountMinorUnits);
  const name = entry.payeeName ?? CATEGORIES[entry.category].label;

  return (
    <RowGroup
      title={`Already in your expenses: ${name}, ${formatDate(entry.date)}`}
      footer={isPartOfBill ? MERGE_TEXT : undefined}
    >
      <ChoiceRow
        label={`The ${amountText} is part of this bill`}
        isSelected={isPartOfBill === true}
        onPress={() => onAnswer(true)}
      />
      <ChoiceRow
        label={`The ${amountText} is a separate cost`}
        isSelected={isPartOfBill === false}
        onPress={() => onAnswer(false)}
      />
    </RowGroup>
  );
}
