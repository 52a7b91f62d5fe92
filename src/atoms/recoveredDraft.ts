import { atom } from 'jotai';

import type { PickedFile } from '@/platform/media';

export type RecoveredDraft<FormState = unknown> = {
  /** The value that the form passed to `useFilePicker`, after a round trip through JSON. */
  formState: FormState;
  /** The picker's copies, still to be prepared. Empty when the system lost the photo. */
  photos: PickedFile[];
};

/** The receipt draft found at launch, until its form has read it. */
export const recoveredDraftAtom = atom<RecoveredDraft | null>(null);

/** Outlives the navigators, which remount whenever the active plan changes. */
export const hasLaunchRecoveryStartedAtom = atom(false);
