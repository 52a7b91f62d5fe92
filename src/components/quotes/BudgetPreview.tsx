import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { spentMinorUnitsAtom } from '@/atoms/expenses';
import { planAtom } from '@/atoms/plan';
import { Notice } from '@/components/feedback/Notice';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { getBudgetStatus } from '@/lib/money/getBudgetStatus';

const TONES = { within: 'info', approaching: 'warning', over: 'danger' } as const;

type BudgetPreviewProps = {
  changeMinorUnits: number;
};

/** The budget as it would be after spending changes by `changeMinorUnits`. */
export function BudgetPreview({ changeMinorUnits }: BudgetPreviewProps): ReactNode {
  const { formatShortMoney } = useMoneyFormat();
  const { budgetMinorUnits } = useAtomValue(planAtom);
  const spentMinorUnits = useAtomValue(spentMinorUnitsAtom) + changeMinorUnits;

  const title = `Expenses would total ${formatShortMoney(spentMinorUnits)}`;
  if (budgetMinorUnits === null)
    return <Notice tone="info" title={title} detail="No budget is set" />;

  const { level, overMinorUnits, remainingMinorUnits } = getBudgetStatus(
    spentMinorUnits,
    budgetMinorUnits,
  );
  const balanceText =
    level === 'over'
      ? `${formatShortMoney(overMinorUnits)} over`
      : `${formatShortMoney(remainingMinorUnits)} left of`;

  return (
    <Notice
      tone={TONES[level]}
      title={title}
      detail={`${balanceText} your ${formatShortMoney(budgetMinorUnits)} budget`}
    />
  );
}
