import type { WriteContext } from '@/storage/WriteContext';

import type { ServiceContext } from './ServiceContext';

/** Runs `write` in one transaction, with the `WriteContext` of `planId`. */
export function writeToPlan<Result>(
  { platform, runTransaction }: ServiceContext,
  planId: string,
  write: (context: WriteContext) => Result,
): Result {
  const now = platform.clock.getNow().toISOString();
  return runTransaction((database) =>
    write({ database, planId, now, generateId: platform.generateId }),
  );
}
