import type { Database } from '@/platform/PlatformAdapters';

import { pickerDrafts } from './schema';
import type { WriteContext } from './WriteContext';

export type PickerDraft = typeof pickerDrafts.$inferSelect;

export function findPickerDraft(database: Database): PickerDraft | null {
  return database.select().from(pickerDrafts).all()[0] ?? null;
}

export function deletePickerDraft(database: Database): void {
  database.delete(pickerDrafts).run();
}

/** Replaces any earlier draft. */
export function savePickerDraft(
  { database, planId }: WriteContext,
  draft: Omit<PickerDraft, 'planId'>,
): void {
  deletePickerDraft(database);
  database
    .insert(pickerDrafts)
    .values({ ...draft, planId })
    .run();
}
