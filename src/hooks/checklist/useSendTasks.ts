import { useAtomValue } from 'jotai';

import { planAtom } from '@/atoms/plan';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { formatTaskMessage } from '@/lib/checklist/formatTaskMessage';
import type { Person } from '@/lib/types/plan';
import type { Task } from '@/lib/types/task';

/** Returns the handler that passes a person's open tasks to the share sheet as plain text. */
export function useSendTasks(): (person: Person, tasks: Task[]) => Promise<void> {
  const { sharing, locale } = usePlatform();
  const plan = useAtomValue(planAtom);

  return useAction('The tasks could not be sent', (person: Person, tasks: Task[]) =>
    sharing.shareText(
      formatTaskMessage(`${plan.name}: tasks for ${person.name}`, tasks, locale.languageTag),
    ),
  );
}
