import { useSetAtom } from 'jotai';

import { cancelUploadsAtom } from '@/atoms/shareLinks';
import { useDialogs } from '@/hooks/useDialogs';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToast } from '@/hooks/useToast';
import type { Plan } from '@/lib/types/plan';
import { deletePlan } from '@/services/plans/deletePlan';
import { activatePlan, updatePlan } from '@/storage/plans';

type PlanActions = {
  switchToPlan(): void;
  renamePlan(name: string): void;
  confirmAndDeletePlan(): Promise<void>;
};

/** The actions on any plan, active or not. */
export function usePlanActions(plan: Plan): PlanActions {
  const serviceContext = useServiceContext();
  const cancelUploads = useSetAtom(cancelUploadsAtom);
  const { askConfirmation } = useDialogs();
  const showToast = useToast();

  const { runTransaction } = serviceContext;

  async function confirmAndDeletePlan(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete “${plan.name}”?`,
      message:
        'Its checklist, wishes, expenses, payments, vendors, quotes and documents will be deleted from this phone. Its share links stop working once this phone is online. This cannot be undone.',
      confirmLabel: 'Delete plan',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelUploads(({ planId }) => planId === plan.id);
    await deletePlan(serviceContext, plan.id);
    showToast(`Deleted “${plan.name}”`);
  }

  return {
    switchToPlan: () => runTransaction((database) => activatePlan(database, plan.id)),
    renamePlan: (name) => runTransaction((database) => updatePlan(database, plan.id, { name })),
    confirmAndDeletePlan,
  };
}
