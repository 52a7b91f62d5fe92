import { type Atom, atom, type Getter } from 'jotai';

import type { Database } from '@/platform/PlatformAdapters';
import type { TableName } from '@/storage/tables';

import { createRevisionAtom, serviceContextAtom } from './database';

/** Returns an atom that caches the result of `query` until a row of `tableNames` changes. */
export function createQueryAtom<Result>(
  tableNames: TableName[],
  query: (database: Database, get: Getter) => Result,
): Atom<Result> {
  const revisionAtom = createRevisionAtom(tableNames);
  return atom((get) => {
    get(revisionAtom);
    return query(get(serviceContextAtom).database, get);
  });
}
