import type { ReactNode } from 'react';

import { usePreFuneralTasks } from '@/hooks/dashboard/usePreFuneralTasks';
import { useAction } from '@/hooks/useAction';
import { formatCount } from '@/lib/text/formatCount';

import { PromptCard } from './PromptCard';

type FuneralHeldPromptProps = {
  onDismiss(): void;
};

export function FuneralHeldPrompt({ onDismiss }: FuneralHeldPromptProps): ReactNode {
  const { taskCount, completeTasks } = usePreFuneralTasks();

  const handleAccept = useAction('The steps could not be marked done', completeTasks);

  return (
    <PromptCard
      title="Has the funeral taken place?"
      detail={`If so, you can mark the ${formatCount(taskCount, 'step')} before it as done. Essentials, such as death certificates, stay open.`}
      acceptLabel="Yes, mark as done"
      dismissLabel="Not yet"
      onAccept={handleAccept}
      onDismiss={onDismiss}
    />
  );
}
