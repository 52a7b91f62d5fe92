import { useDialogs } from '@/hooks/useDialogs';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useWrite } from '@/hooks/useWrite';
import type { PersonBalance } from '@/lib/expenses/ledger';
import type { RepaymentDetails } from '@/lib/expenses/repaymentForm';
import type { Repayment } from '@/lib/types/expense';
import { deleteRepayment, insertRepayment, updateRepayment } from '@/storage/repayments';

/** Each function resolves to false when the user cancels its confirmation. */
type RepaymentWrites = {
  saveRepayment(details: RepaymentDetails, savedRepayment: Repayment | undefined): Promise<boolean>;
  deleteRepayment(repayment: Repayment): Promise<boolean>;
};

export function useRepaymentWrites({
  person,
  outstandingMinorUnits,
}: PersonBalance): RepaymentWrites {
  const runWrite = useWrite();
  const { askConfirmation } = useDialogs();
  const { formatShortMoney } = useMoneyFormat();

  /** An excess is allowed, because an insurer or a gift can cover more than was paid so far. */
  async function confirmIncrease(increaseMinorUnits: number): Promise<boolean> {
    const excessMinorUnits = increaseMinorUnits - outstandingMinorUnits;
    if (increaseMinorUnits <= 0 || excessMinorUnits <= 0) return true;
    return askConfirmation({
      title: 'This is more than is owed',
      message: `${person.name} will have received ${formatShortMoney(excessMinorUnits)} more than they paid.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  return {
    async saveRepayment(details, savedRepayment) {
      const savedMinorUnits = savedRepayment?.amountMinorUnits ?? 0;
      if (!(await confirmIncrease(details.amountMinorUnits - savedMinorUnits))) return false;

      runWrite(({ database, planId, now, generateId }) => {
        if (savedRepayment) return updateRepayment(database, savedRepayment.id, details);
        insertRepayment(database, {
          ...details,
          id: generateId(),
          planId,
          personId: person.id,
          createdAt: now,
        });
      });
      return true;
    },
    async deleteRepayment(repayment) {
      const isConfirmed = await askConfirmation({
        title: 'Delete this repayment?',
        message: `${formatShortMoney(repayment.amountMinorUnits)} will no longer count as repaid to ${person.name}.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) runWrite(({ database }) => deleteRepayment(database, repayment.id));
      return isConfirmed;
    },
  };
}
