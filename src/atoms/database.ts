import { type Atom, atom } from 'jotai';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { openServiceContext, type ServiceContext } from '@/services/ServiceContext';
import { getTableRevisions, type TableRevisions } from '@/storage/tableRevisions';
import type { TableName } from '@/storage/tables';

const openedContextAtom = atom<ServiceContext | null>(null);
const tableRevisionsAtom = atom<TableRevisions>({});

export const serviceContextAtom = atom((get) => {
  const context = get(openedContextAtom);
  if (!context) throw new Error('serviceContextAtom was read before openDatabaseAtom resolved');
  return context;
});

/** Opens the database and refreshes the table revisions after each of its transactions. */
export const openDatabaseAtom = atom(null, async (_get, set, platform: PlatformAdapters) => {
  const context = await openServiceContext(platform, () =>
    set(tableRevisionsAtom, getTableRevisions(context.database)),
  );
  set(openedContextAtom, context);
});

/** Returns an atom whose value changes whenever a row of one of `tableNames` changes. */
export function createRevisionAtom(tableNames: TableName[]): Atom<number> {
  return atom((get) => {
    const revisions = get(tableRevisionsAtom);
    return tableNames.reduce((total, tableName) => total + (revisions[tableName] ?? 0), 0);
  });
}
