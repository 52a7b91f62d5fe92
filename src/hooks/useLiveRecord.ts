import { type Atom, useAtomValue } from 'jotai';

import { useRecordSnapshot } from './useRecordSnapshot';

/** Follows the record `recordId`. After a delete, the closing screen gets the snapshot instead. */
export function useLiveRecord<Item extends { id: string }>(
  recordsAtom: Atom<Item[]>,
  recordId: string | undefined,
): Item | undefined {
  const snapshot = useRecordSnapshot(recordsAtom, recordId);
  return useAtomValue(recordsAtom).find(({ id }) => id === recordId) ?? snapshot;
}
