import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { CATEGORIES } from '@/lib/expenses/categories';
import { describePayments } from '@/lib/expenses/describePayments';
import type { LedgerEntry } from '@/lib/expenses/ledger';

import { CategoryDot } from './CategoryDot';

type ExpenseRowProps = {
  entry: LedgerEntry;
  /** The amount to show, in a list that totals only part of each expense. */
  partMinorUnits?: number;
};

/** A list row, with a hairline above it, that opens the expense. */
export const ExpenseRow = memo(function ExpenseRow({
  entry,
  partMinorUnits = entry.amountMinorUnits,
}: ExpenseRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormat();
  const { formatMoney, formatShortMoney } = useMoneyFormat();

  const categoryLabel = CATEGORIES[entry.category].label;
  const title = entry.payeeName ?? categoryLabel;
  const amountText = formatMoney(partMinorUnits);
  const hasReceipt = entry.receiptPath !== null;
  const details = [
    entry.payeeName === null ? null : categoryLabel,
    formatDate(entry.date),
    partMinorUnits < entry.amountMinorUnits
      ? `Part of ${formatShortMoney(entry.amountMinorUnits)}`
      : describePayments(entry, formatShortMoney),
  ].filter((detail) => detail !== null);

  return (
    <Touchable
      aria-label={[title, amountText, ...details, ...(hasReceipt ? ['Has a receipt'] : [])].join(
        ', ',
      )}
      accessibilityHint="Opens the expense"
      onPress={() => navigation.navigate('ExpenseEdit', { expenseId: entry.id })}
      className="flex-row gap-3 border-t-hairline border-separator py-3"
    >
      <View className="pt-1.5">
        <CategoryDot category={entry.category} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText className="shrink">{title}</AppText>
          <View className="shrink flex-row items-center gap-2.5">
            {hasReceipt && <AppIcon name="receipt-outline" size={18} color="textSecondary" />}
            <AppText variant="strong" className="shrink">
              {amountText}
            </AppText>
          </View>
        </View>
        <AppText variant="secondary">{details.join(' · ')}</AppText>
      </View>
    </Touchable>
  );
}, isDeepEqual);
