import { countDaysBetween, toCalendarDate } from '@/lib/dates/calendarDates';
import type { CalendarDate, Instant } from '@/lib/types/common';
import type { Plan, PromptKey } from '@/lib/types/plan';

const FUNERAL_DISMISSAL_DAYS = 7;
const TAILORING_PRIORITY_DAYS = 3;

type PromptInput = {
  plan: Plan;
  today: CalendarDate;
  mayFuneralBeHeld: boolean;
  /** Already accounts for the `backup` dismissal. */
  needsBackupReminder: boolean;
  dismissals: Partial<Record<PromptKey, Instant>>;
};

/** A dismissal means "not yet", so it expires, and does so early when the service date passes. */
function isFuneralPromptDismissed({ plan, today, dismissals }: PromptInput): boolean {
  if (dismissals.funeral_held === undefined) return false;

  const dismissalDate = toCalendarDate(dismissals.funeral_held);
  if (plan.serviceDate !== null && dismissalDate <= plan.serviceDate) return false;
  return countDaysBetween(dismissalDate, today) < FUNERAL_DISMISSAL_DAYS;
}

/** Returns true in the first days after the plan's creation or the death. */
function hasTailoringPriority({ plan, today }: PromptInput): boolean {
  return [toCalendarDate(plan.createdAt), plan.dateOfDeath].some(
    (date) => date !== null && countDaysBetween(date, today) < TAILORING_PRIORITY_DAYS,
  );
}

/** Returns the one prompt that the Dashboard shows, or null. */
export function selectPrompt(input: PromptInput): PromptKey | null {
  if (input.mayFuneralBeHeld && !isFuneralPromptDismissed(input)) return 'funeral_held';

  const isTailoringPending = input.dismissals.tailoring === undefined;
  if (isTailoringPending && hasTailoringPriority(input)) return 'tailoring';
  // From then on `backup` is first, or a user who ignores `tailoring` would never see it.
  if (input.needsBackupReminder) return 'backup';
  return isTailoringPending ? 'tailoring' : null;
}
