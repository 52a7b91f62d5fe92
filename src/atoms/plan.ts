import { type Atom, atom } from 'jotai';

import type { Database } from '@/platform/PlatformAdapters';
import { findActivePlan } from '@/storage/plans';
import type { TableName } from '@/storage/tables';

import { createQueryAtom } from './createQueryAtom';

const activePlanAtom = createQueryAtom(['plans', 'active_plan'], findActivePlan);

/** Null until first run is complete. */
export const activePlanIdAtom = atom((get) => get(activePlanAtom)?.id ?? null);

/** The active plan, for the screens that exist only when there is one. */
export const planAtom = atom((get) => {
  const plan = get(activePlanAtom);
  if (!plan) throw new Error('planAtom was read while no plan exists');
  return plan;
});

export const planIdAtom = atom((get) => get(planAtom).id);

export const currencyAtom = atom((get) => get(planAtom).currency);

/** Like `createQueryAtom`, for a query of the active plan's records. */
export function createPlanQueryAtom<Result>(
  tableNames: TableName[],
  query: (database: Database, planId: string) => Result,
): Atom<Result> {
  return createQueryAtom(tableNames, (database, get) => query(database, get(planIdAtom)));
}
