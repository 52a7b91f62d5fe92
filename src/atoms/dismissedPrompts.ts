import { getPromptDismissals } from '@/storage/dismissedPrompts';

import { createPlanQueryAtom } from './plan';

/** The time of each prompt's last dismissal, by `PromptKey`. */
export const promptDismissalsAtom = createPlanQueryAtom(['dismissed_prompts'], getPromptDismissals);
