import type { CalendarDate, Instant } from './common';

export type Plan = {
  id: string;
  name: string;
  deceasedName: string | null;
  dateOfDeath: CalendarDate | null;
  serviceDate: CalendarDate | null;
  planningAhead: boolean;
  budgetMinorUnits: number | null;
  /** An ISO 4217 code. */
  currency: string;
  lastBackupAt: Instant | null;
  createdAt: Instant;
};

/** A relative or friend who pays an expense or takes a task. */
export type Person = {
  id: string;
  planId: string;
  name: string;
};

/** A card that the Dashboard may show. */
export type PromptKey = 'tailoring' | 'funeral_held' | 'backup';
