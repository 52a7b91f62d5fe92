import type { Instant } from '@/lib/types/common';
import type { Database } from '@/platform/PlatformAdapters';

/** What a storage function needs to create or change the records of one plan. */
export type WriteContext = {
  /** An open transaction. */
  database: Database;
  planId: string;
  now: Instant;
  generateId(): string;
};
