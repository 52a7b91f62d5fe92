import { useAtomValue } from 'jotai';

import { tasksAtom } from '@/atoms/tasks';
import { useAction } from '@/hooks/useAction';
import { useDialogs } from '@/hooks/useDialogs';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { formatCount } from '@/lib/text/formatCount';
import type { DialogRequest } from '@/platform/system';
import { resetChecklist } from '@/storage/tailoring';

const TITLE = 'Reset the checklist?';
const MESSAGE =
  'Every suggested task comes back, not done. Your notes on them stay. Their done marks, your edits and order, who they are assigned to and the dates you set are lost. Suggested tasks that no longer apply are removed, unless they have notes.';
const CANCEL_BUTTON = { value: 'cancel', label: 'Cancel', style: 'cancel' } as const;

function getResetDialog(ownTaskCount: number): DialogRequest<'cancel' | 'keep' | 'remove'> {
  if (ownTaskCount === 0) {
    return {
      title: TITLE,
      message: MESSAGE,
      buttons: [CANCEL_BUTTON, { value: 'keep', label: 'Reset', style: 'destructive' }],
    };
  }
  return {
    title: TITLE,
    message: `${MESSAGE}\n\nYou can keep or remove the ${formatCount(ownTaskCount, 'task')} you added yourself.`,
    buttons: [
      CANCEL_BUTTON,
      { value: 'remove', label: 'Reset and remove my tasks', style: 'destructive' },
      { value: 'keep', label: 'Reset and keep my tasks' },
    ],
  };
}

/** Returns the handler that asks for confirmation, then restores the template tasks. */
export function useResetChecklist(): () => Promise<void> {
  const runWrite = useWrite();
  const showToast = useToast();
  const { showDialog } = useDialogs();
  const tasks = useAtomValue(tasksAtom);

  return useAction('The checklist could not be reset', async () => {
    const ownTaskCount = tasks.filter((task) => task.templateKey === null).length;
    const choice = await showDialog(getResetDialog(ownTaskCount));
    if (choice === null || choice === 'cancel') return;
    runWrite((context) => resetChecklist(context, { keepsOwnTasks: choice === 'keep' }));
    showToast('The checklist was reset');
  });
}
