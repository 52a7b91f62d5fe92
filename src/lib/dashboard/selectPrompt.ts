import { toCalendarDate } from '@/lib/dates/calendarDates';
import type { CalendarDate, Instant } from '@/lib/types/common';
import type { PromptKey } from '@/lib/types/plan';

type PromptInput = {
  mayFuneralBeHeld: boolean;
  serviceDate: CalendarDate | null;
  /** Already accounts for the `backup` dismissal. */
  needsBackupReminder: boolean;
  dismissals: Partial<Record<PromptKey, Instant>>;
};

/** A dismissal on or before the service date meant "not yet", so it does not count afterwards. */
function isFuneralPromptDismissed({ dismissals, serviceDate }: PromptInput): boolean {
  if (dismissals.funeral_held === undefined) return false;
  return serviceDate === null || toCalendarDate(dismissals.funeral_held) > serviceDate;
}

/** Returns the one prompt that the Dashboard shows, or null. */
export function selectPrompt(input: PromptInput): PromptKey | null {
  if (input.mayFuneralBeHeld && !isFuneralPromptDismissed(input)) return 'funeral_held';
  // Precedes `tailoring`, which would hide it indefinitely from a user who ignores that card.
  if (input.needsBackupReminder) return 'backup';
  return input.dismissals.tailoring === undefined ? 'tailoring' : null;
}
