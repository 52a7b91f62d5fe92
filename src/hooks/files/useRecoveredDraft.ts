import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { type RecoveredDraft, recoveredDraftAtom } from '@/atoms/recoveredDraft';

/**
 * Returns the draft that was open when the system closed the app during a pick, or null unless
 * `restoresDraft` is true. The value stays the same for the life of the screen.
 */
export function useRecoveredDraft<FormState>(
  restoresDraft: boolean | undefined,
): RecoveredDraft<FormState> | null {
  const store = useStore();
  const [draft] = useState(() => (restoresDraft ? store.get(recoveredDraftAtom) : null));

  useEffect(() => {
    if (draft) store.set(recoveredDraftAtom, null);
  }, [draft, store]);

  return draft as RecoveredDraft<FormState> | null;
}
