import { and, eq } from 'drizzle-orm';

import { isServiceDateValid } from '@/lib/plans/planForm';
import { parseDisposition } from '@/lib/tailoring/parseDisposition';
import type { CalendarDate } from '@/lib/types/common';
import type { ChecklistChanges } from '@/lib/types/tailoring';
import type { WishesDetails } from '@/lib/wishes/wishesForm';
import type { WishValues } from '@/lib/wishes/wishTypes';
import type { Database } from '@/platform/PlatformAdapters';

import { getPlan, updatePlan } from './plans';
import { wishes } from './schema';
import { getTailoringAnswers, syncTemplateTasks, updateTailoringAnswers } from './tailoring';
import type { WriteContext } from './WriteContext';

export function getWishValues(database: Database, planId: string): WishValues {
  const rows = database.select().from(wishes).where(eq(wishes.planId, planId)).all();
  return Object.fromEntries(rows.map(({ fieldKey, value }) => [fieldKey, value]));
}

/** A null `value` deletes the field's row. */
function saveWish(context: WriteContext, fieldKey: string, value: string | null): void {
  const { database, planId, now: updatedAt } = context;
  database
    .delete(wishes)
    .where(and(eq(wishes.planId, planId), eq(wishes.fieldKey, fieldKey)))
    .run();
  if (value !== null) database.insert(wishes).values({ planId, fieldKey, value, updatedAt }).run();
}

/** Makes the `disposition` wish agree with the answer. */
export function copyDispositionToWish(context: WriteContext): void {
  const { database, planId } = context;
  const disposition = parseDisposition(getTailoringAnswers(database, planId).disposition);
  if (disposition === parseDisposition(getWishValues(database, planId).disposition)) return;
  saveWish(context, 'disposition', disposition ?? null);
}

/** Makes the `disposition` answer agree with the wish. Returns true if the answer changed. */
function copyDispositionToAnswer(context: WriteContext): boolean {
  const { database, planId } = context;
  const disposition = parseDisposition(getWishValues(database, planId).disposition);
  if (disposition === parseDisposition(getTailoringAnswers(database, planId).disposition))
    return false;
  updateTailoringAnswers(context, { disposition });
  return true;
}

/** Ignores a `serviceDate` before the date of death. Returns true if the date changed. */
function saveServiceDate(
  { database, planId }: WriteContext,
  serviceDate: CalendarDate | null,
): boolean {
  const plan = getPlan(database, planId);
  if (serviceDate === plan.serviceDate) return false;
  if (!isServiceDateValid({ dateOfDeath: plan.dateOfDeath, serviceDate })) return false;
  updatePlan(database, planId, { serviceDate });
  return true;
}

/**
 * Writes the fields that differ. Returns the checklist's changes if the disposition or the service
 * date changed, and null otherwise.
 */
export function saveWishes(
  context: WriteContext,
  { values, serviceDate }: WishesDetails,
): ChecklistChanges | null {
  const storedValues = getWishValues(context.database, context.planId);
  for (const [fieldKey, value] of Object.entries(values)) {
    if (value !== (storedValues[fieldKey] ?? null)) saveWish(context, fieldKey, value);
  }

  const hasDispositionChanged = copyDispositionToAnswer(context);
  const hasServiceDateChanged = saveServiceDate(context, serviceDate);
  return hasDispositionChanged || hasServiceDateChanged ? syncTemplateTasks(context) : null;
}
