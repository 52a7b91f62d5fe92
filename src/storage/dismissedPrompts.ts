import { and, eq } from 'drizzle-orm';

import type { Instant } from '@/lib/types/common';
import type { PromptKey } from '@/lib/types/plan';
import type { Database } from '@/platform/PlatformAdapters';

import { dismissedPrompts } from './schema';
import type { WriteContext } from './WriteContext';

/** Returns when each prompt was last dismissed. A prompt that never was has no key. */
export function getPromptDismissals(
  database: Database,
  planId: string,
): Partial<Record<PromptKey, Instant>> {
  const rows = database
    .select()
    .from(dismissedPrompts)
    .where(eq(dismissedPrompts.planId, planId))
    .all();
  return Object.fromEntries(rows.map((row) => [row.promptKey, row.dismissedAt]));
}

export function dismissPrompt({ database, planId, now }: WriteContext, promptKey: PromptKey): void {
  database
    .insert(dismissedPrompts)
    .values({ planId, promptKey, dismissedAt: now })
    .onConflictDoUpdate({
      target: [dismissedPrompts.planId, dismissedPrompts.promptKey],
      set: { dismissedAt: now },
    })
    .run();
}

export function clearPromptDismissal(
  { database, planId }: WriteContext,
  promptKey: PromptKey,
): void {
  database
    .delete(dismissedPrompts)
    .where(and(eq(dismissedPrompts.planId, planId), eq(dismissedPrompts.promptKey, promptKey)))
    .run();
}
