import { eq } from 'drizzle-orm';

import type { Vendor } from '@/lib/types/vendor';
import type { Database } from '@/platform/PlatformAdapters';

import { countPlanRows } from './countPlanRows';
import { vendors } from './schema';

export function listVendors(database: Database, planId: string): Vendor[] {
  return database.select().from(vendors).where(eq(vendors.planId, planId)).all();
}

export function countVendors(database: Database, planId: string): number {
  return countPlanRows(database, vendors, planId);
}
