import { and, countDistinct, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Instant } from '@/lib/types/common';
import type { Database } from '@/platform/PlatformAdapters';

import { countPlanRows, type PlanTable } from '../countPlanRows';
import { getPromptDismissals } from '../dismissedPrompts';
import { getPlan } from '../plans';
import {
  documents,
  expenses,
  payments,
  quotes,
  repayments,
  tasks,
  vendors,
  wishes,
} from '../schema';

const SUBSTANTIAL_CHANGE_COUNT = 5;
const SUBSTANTIAL_WISH_LENGTH = 200;

const hasUserContent = or(
  isNull(tasks.templateKey),
  isNotNull(tasks.notes),
  isNotNull(tasks.assigneeId),
  eq(tasks.isEdited, true),
  eq(tasks.isDueSetByUser, true),
);

/** Excludes a task whose last change was its done mark, which is counted separately. */
const isOpenOrEditedSinceDone = or(eq(tasks.done, false), gt(tasks.updatedAt, tasks.doneAt));

/** Returns the later of the last backup and the last dismissal. `''` sorts before any instant. */
function getCutoff(database: Database, planId: string): Instant {
  const dismissedAt = getPromptDismissals(database, planId).backup ?? '';
  const lastBackupAt = getPlan(database, planId).lastBackupAt ?? '';
  return dismissedAt > lastBackupAt ? dismissedAt : lastBackupAt;
}

/**
 * Returns true when a document, wishes of `SUBSTANTIAL_WISH_LENGTH` characters in all, or
 * `SUBSTANTIAL_CHANGE_COUNT` records changed after both the last backup and the last dismissal.
 */
export function needsBackupReminder(database: Database, planId: string): boolean {
  const cutoff = getCutoff(database, planId);

  function countChanges(table: PlanTable, changedAtColumn: SQLiteColumn): number {
    return countPlanRows(database, table, planId, gt(changedAtColumn, cutoff));
  }

  if (countChanges(documents, documents.updatedAt) > 0) return true;

  const changedWishes = database
    .select()
    .from(wishes)
    .where(and(eq(wishes.planId, planId), gt(wishes.updatedAt, cutoff)))
    .all();
  const wishLength = changedWishes.map((wish) => wish.value).join('').length;
  if (wishLength >= SUBSTANTIAL_WISH_LENGTH) return true;

  // Tailoring rewrites many tasks at one instant, so edits are counted by distinct `updatedAt`.
  const taskEditCount = countPlanRows(
    database,
    tasks,
    planId,
    and(gt(tasks.updatedAt, cutoff), isOpenOrEditedSinceDone, hasUserContent),
    countDistinct(tasks.updatedAt),
  );
  const changeCount =
    taskEditCount +
    countChanges(tasks, tasks.doneAt) +
    countChanges(expenses, expenses.updatedAt) +
    countChanges(payments, payments.createdAt) +
    countChanges(repayments, repayments.createdAt) +
    countChanges(vendors, vendors.updatedAt) +
    countChanges(quotes, quotes.updatedAt) +
    changedWishes.length;
  return changeCount >= SUBSTANTIAL_CHANGE_COUNT;
}
