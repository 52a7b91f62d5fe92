import { toCalendarDate } from '@/lib/dates/calendarDates';
import type { PrintContext } from '@/lib/exports/renderPrintDocument';
import { getPlan } from '@/storage/plans';

import type { ServiceContext } from '../ServiceContext';

export function getPrintContext(
  { database, platform }: ServiceContext,
  planId: string,
): PrintContext {
  return {
    plan: getPlan(database, planId),
    today: toCalendarDate(platform.clock.getNow()),
    languageTag: platform.locale.languageTag,
  };
}
