import { useDialogs } from '@/hooks/useDialogs';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import type { PlanDetails } from '@/lib/plans/planForm';
import { describeChecklistChanges } from '@/lib/tailoring/checklistChanges';
import type { TailoringDetails } from '@/lib/tailoring/tailoringForm';
import type { ChecklistChanges } from '@/lib/types/tailoring';
import * as planEdits from '@/storage/planEdits';

const RETAINED_TASKS_NOTE = 'Every task you finished, edited or wrote notes on is still there.';

type PlanEdits = {
  editPlanDetails(details: PlanDetails): void;
  editTailoring(details: TailoringDetails): void;
};

/** The edits that can change the checklist. Each tells the user what changed. */
export function usePlanEdits(): PlanEdits {
  const runWrite = useWrite();
  const showToast = useToast();
  const { showMessage } = useDialogs();

  function reportChanges(changes: ChecklistChanges): void {
    const description = describeChecklistChanges(changes);
    if (Object.values(changes).every((tasks) => tasks.length === 0)) {
      showToast(`Saved. ${description}`);
      return;
    }
    // A dialog, because a toast can disappear before this much text is read.
    const message =
      changes.removedTasks.length > 0 ? `${description} ${RETAINED_TASKS_NOTE}` : description;
    void showMessage('Your checklist is updated', message);
  }

  return {
    editPlanDetails(details) {
      reportChanges(runWrite((context) => planEdits.editPlanDetails(context, details)));
    },
    editTailoring(details) {
      reportChanges(runWrite((context) => planEdits.editTailoring(context, details)));
    },
  };
}
