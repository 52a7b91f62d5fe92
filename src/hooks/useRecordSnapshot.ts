import { type Atom, useStore } from 'jotai';
import { useState } from 'react';

/**
 * Returns the record `recordId` as it was when the screen opened, or undefined for a new record.
 * An edit screen therefore keeps its content while it closes after a delete.
 */
export function useRecordSnapshot<Item extends { id: string }>(
  recordsAtom: Atom<Item[]>,
  recordId: string | undefined,
): Item | undefined {
  const store = useStore();
  const [record] = useState(() =>
    recordId === undefined ? undefined : store.get(recordsAtom).find(({ id }) => id === recordId),
  );
  return record;
}
