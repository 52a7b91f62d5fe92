import { eq, sql } from 'drizzle-orm';

import type { Instant } from '@/lib/types/common';
import type { Database } from '@/platform/PlatformAdapters';

import { queueAllLinks, queuePlanLinks } from './revokeQueue';
import { plans } from './schema';
import type { WriteContext } from './WriteContext';

/**
 * Queues the links of `context.planId` and deletes its rows. SQLite checks the foreign keys that do
 * not cascade at the end of the statement, when the rows on both of their sides are gone.
 */
export function erasePlanRows(context: WriteContext): void {
  queuePlanLinks(context, context.planId);
  context.database.delete(plans).where(eq(plans.id, context.planId)).run();
}

/** Queues every link and deletes every plan, which empties all tables but the revoke queue. */
export function eraseAllRows(database: Database, now: Instant): void {
  queueAllLinks({ database, now });
  database.delete(plans).run();
}

/** Rewrites the database file with no unused page. It cannot run inside a transaction. */
export function vacuumDatabase(database: Database): void {
  database.run(sql`VACUUM`);
}
