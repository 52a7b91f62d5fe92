import { useAtomValue } from 'jotai';

import { budgetStatusAtom, spentMinorUnitsAtom } from '@/atoms/expenses';
import { planAtom } from '@/atoms/plan';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { ColorToken } from '@/lib/design/colors';
import type { BudgetLevel } from '@/lib/money/getBudgetStatus';

const BAR_COLORS: Record<BudgetLevel, ColorToken> = {
  within: 'primary',
  approaching: 'warningFill',
  over: 'danger',
};

type BudgetAlert = { tone: 'warning' | 'danger'; title: string };

type BudgetSummary = {
  spentText: string;
  /** Null when no budget is set. */
  budget: {
    totalText: string;
    percent: number;
    /** "$900 left" or "$200 over". */
    balanceText: string;
    /** The props of the `ProgressBar`. */
    bar: { fraction: number; label: string; color: ColorToken };
    alert: BudgetAlert | null;
  } | null;
};

/** Returns the budget's wording and colors, which the Dashboard and Expenses share. */
export function useBudgetSummary(): BudgetSummary {
  const { formatShortMoney } = useMoneyFormat();
  const { budgetMinorUnits } = useAtomValue(planAtom);
  const status = useAtomValue(budgetStatusAtom);

  const spentText = formatShortMoney(useAtomValue(spentMinorUnitsAtom));
  if (status === null || budgetMinorUnits === null) return { spentText, budget: null };

  const { level, percent } = status;
  const totalText = formatShortMoney(budgetMinorUnits);
  const overText = formatShortMoney(status.overMinorUnits);
  const remainingText = formatShortMoney(status.remainingMinorUnits);
  const alerts: Record<BudgetLevel, BudgetAlert | null> = {
    within: null,
    approaching: { tone: 'warning', title: 'Approaching budget' },
    over: { tone: 'danger', title: `Over budget by ${overText}` },
  };

  return {
    spentText,
    budget: {
      totalText,
      percent,
      balanceText: level === 'over' ? `${overText} over` : `${remainingText} left`,
      bar: {
        fraction: percent / 100,
        label: `Budget, ${spentText} of ${totalText}, ${percent}%`,
        color: BAR_COLORS[level],
      },
      alert: alerts[level],
    },
  };
}
