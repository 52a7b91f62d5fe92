import { useAction } from '@/hooks/useAction';
import { useWrite } from '@/hooks/useWrite';
import type { PromptKey } from '@/lib/types/plan';
import { dismissPrompt } from '@/storage/dismissedPrompts';

export function useDismissPrompt(): (promptKey: PromptKey) => Promise<void> {
  const runWrite = useWrite();
  return useAction('This could not be dismissed', (promptKey: PromptKey) =>
    runWrite((context) => dismissPrompt(context, promptKey)),
  );
}
