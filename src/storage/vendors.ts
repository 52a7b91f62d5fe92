import { eq } from 'drizzle-orm';

import type { Vendor, VendorDetails } from '@/lib/types/vendor';
import type { Database } from '@/platform/PlatformAdapters';

import { countPlanRows } from './countPlanRows';
import { expenses, vendors } from './schema';
import { selectRows } from './selectRows';
import type { WriteContext } from './WriteContext';

export function listVendors(database: Database, planId: string): Vendor[] {
  return selectRows(database, vendors, eq(vendors.planId, planId));
}

export function countVendors(database: Database, planId: string): number {
  return countPlanRows(database, vendors, planId);
}

/** Returns the id of the new vendor. */
export function addVendor(context: WriteContext, details: VendorDetails): string {
  const { database, planId, now, generateId } = context;
  const id = generateId();
  database
    .insert(vendors)
    .values({ ...details, id, planId, createdAt: now, updatedAt: now })
    .run();
  return id;
}

export function updateVendor(
  { database, now }: WriteContext,
  vendorId: string,
  changes: Partial<VendorDetails>,
): void {
  database
    .update(vendors)
    .set({ ...changes, updatedAt: now })
    .where(eq(vendors.id, vendorId))
    .run();
}

/** Deletes the vendor and its quotes. Its expenses stay, with its name as their payee. */
export function deleteVendor({ database, now }: WriteContext, vendorId: string): void {
  const [vendor] = database.select().from(vendors).where(eq(vendors.id, vendorId)).all();
  if (!vendor) throw new Error(`no vendor has vendorId ${vendorId}`);

  database
    .update(expenses)
    .set({ vendorId: null, payee: vendor.name, updatedAt: now })
    .where(eq(expenses.vendorId, vendorId))
    .run();
  database.delete(vendors).where(eq(vendors.id, vendorId)).run();
}

/** Copies the vendors of `sourcePlanId`, without their quotes, into the plan of `context`. */
export function copyVendors(context: WriteContext, sourcePlanId: string): void {
  const { database, planId, now, generateId } = context;
  const copies = listVendors(database, sourcePlanId).map((vendor) => ({
    ...vendor,
    id: generateId(),
    planId,
    createdAt: now,
    updatedAt: now,
  }));
  if (copies.length > 0) database.insert(vendors).values(copies).run();
}
