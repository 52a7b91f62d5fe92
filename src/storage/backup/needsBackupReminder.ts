import { and, count, countDistinct, eq, gt, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Instant } from '@/lib/types/common';
import type { Database } from '@/platform/PlatformAdapters';

import { getPlan } from '../plans';
import {
  dismissedPrompts,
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
  const [dismissal] = database
    .select()
    .from(dismissedPrompts)
    .where(and(eq(dismissedPrompts.planId, planId), eq(dismissedPrompts.promptKey, 'backup')))
    .all();
  const dismissedAt = dismissal?.dismissedAt ?? '';
  const lastBackupAt = getPlan(database, planId).lastBackupAt ?? '';
  return dismissedAt > lastBackupAt ? dismissedAt : lastBackupAt;
}

/**
 * Returns true when a document, wishes of `SUBSTANTIAL_WISH_LENGTH` characters in all, or
 * `SUBSTANTIAL_CHANGE_COUNT` records changed after both the last backup and the last dismissal.
 */
export function needsBackupReminder(database: Database, planId: string): boolean {
  const cutoff = getCutoff(database, planId);

  function countChanges(
    table: SQLiteTable & { planId: SQLiteColumn },
    condition: SQL | undefined,
    aggregate = count(),
  ): number {
    const [row] = database
      .select({ changeCount: aggregate })
      .from(table)
      .where(and(eq(table.planId, planId), condition))
      .all();
    return row?.changeCount ?? 0;
  }

  if (countChanges(documents, gt(documents.updatedAt, cutoff)) > 0) return true;

  const changedWishes = database
    .select()
    .from(wishes)
    .where(and(eq(wishes.planId, planId), gt(wishes.updatedAt, cutoff)))
    .all();
  const wishLength = changedWishes.map((wish) => wish.value).join('').length;
  if (wishLength >= SUBSTANTIAL_WISH_LENGTH) return true;

  // Tailoring rewrites many tasks at one instant, so edits are counted by distinct `updatedAt`.
  const taskEditCount = countChanges(
    tasks,
    and(gt(tasks.updatedAt, cutoff), isOpenOrEditedSinceDone, hasUserContent),
    countDistinct(tasks.updatedAt),
  );
  const changeCount =
    taskEditCount +
    countChanges(tasks, gt(tasks.doneAt, cutoff)) +
    countChanges(expenses, gt(expenses.updatedAt, cutoff)) +
    countChanges(payments, gt(payments.createdAt, cutoff)) +
    countChanges(repayments, gt(repayments.createdAt, cutoff)) +
    countChanges(vendors, gt(vendors.updatedAt, cutoff)) +
    countChanges(quotes, gt(quotes.updatedAt, cutoff)) +
    changedWishes.length;
  return changeCount >= SUBSTANTIAL_CHANGE_COUNT;
}
