import { asc, count, eq, isNull } from 'drizzle-orm';

import type { Plan } from '@/lib/types/plan';
import type { Database } from '@/platform/PlatformAdapters';

import { activePlan, plans, vendors } from './schema';

/** Returns the plan that the app shows: the activated one, or the oldest when none is. */
export function findActivePlan(database: Database): Plan | null {
  const [row] = database
    .select({ plan: plans })
    .from(plans)
    .leftJoin(activePlan, eq(activePlan.planId, plans.id))
    .orderBy(isNull(activePlan.planId), asc(plans.createdAt))
    .limit(1)
    .all();
  return row?.plan ?? null;
}

/** Returns every plan, oldest first. */
export function listPlans(database: Database): Plan[] {
  return database.select().from(plans).orderBy(asc(plans.createdAt)).all();
}

/** Returns the plans that have at least one vendor, oldest first. */
export function listPlansWithVendors(
  database: Database,
): { id: string; name: string; vendorCount: number }[] {
  return database
    .select({ id: plans.id, name: plans.name, vendorCount: count() })
    .from(plans)
    .innerJoin(vendors, eq(vendors.planId, plans.id))
    .groupBy(plans.id)
    .orderBy(asc(plans.createdAt))
    .all();
}

export function getPlan(database: Database, planId: string): Plan {
  const [plan] = database.select().from(plans).where(eq(plans.id, planId)).all();
  if (!plan) throw new Error(`no plan has planId ${planId}`);
  return plan;
}

export function insertPlan(database: Database, plan: Plan): void {
  database.insert(plans).values(plan).run();
}

export function updatePlan(database: Database, planId: string, changes: Partial<Plan>): void {
  database.update(plans).set(changes).where(eq(plans.id, planId)).run();
}

export function activatePlan(database: Database, planId: string): void {
  database.delete(activePlan).run();
  database.insert(activePlan).values({ planId }).run();
}
