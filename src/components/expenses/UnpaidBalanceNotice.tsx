import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';

type UnpaidBalanceNoticeProps = {
  /** Negative when the payments exceed the expense. */
  unpaidMinorUnits: number;
};

export function UnpaidBalanceNotice({ unpaidMinorUnits }: UnpaidBalanceNoticeProps): ReactNode {
  const { formatShortMoney } = useMoneyFormat();

  const balanceText = formatShortMoney(Math.abs(unpaidMinorUnits));

  if (unpaidMinorUnits < 0) {
    return <Notice tone="danger" title={`Payments are ${balanceText} more than the expense`} />;
  }
  return (
    <Notice
      tone="info"
      title={unpaidMinorUnits === 0 ? 'Paid in full' : `${balanceText} still owed`}
    />
  );
}
