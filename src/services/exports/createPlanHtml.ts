import { WISH_GROUPS } from '@/content/wishFields';
import type { Attachment } from '@/lib/backup/planJson';
import { formatLongDate } from '@/lib/dates/formatDates';
import { PLAN_SECTIONS, type PlanSection } from '@/lib/exports/planSections';
import { renderPlanHtml } from '@/lib/exports/renderPlanHtml';
import { getAnsweredWishGroups } from '@/lib/wishes/getAnsweredWishGroups';
import { listDocuments } from '@/storage/documents';
import { listPeople } from '@/storage/people';
import { readLedger } from '@/storage/readLedger';
import { listTasks } from '@/storage/tasks';
import { listVendors } from '@/storage/vendors';
import { getWishValues } from '@/storage/wishes';

import type { ServiceContext } from '../ServiceContext';
import { getPrintContext } from './getPrintContext';

/**
 * Returns the plan `planId` as one self-contained HTML document, for print or a browser. In a
 * backup, it ends with links to `attachments`.
 */
export function createPlanHtml(
  context: ServiceContext,
  planId: string,
  sections: readonly PlanSection[] = PLAN_SECTIONS,
  attachments: Attachment[] = [],
): string {
  const { database } = context;
  const printContext = getPrintContext(context, planId);
  const { plan, languageTag } = printContext;
  const serviceDateText = plan.serviceDate && formatLongDate(plan.serviceDate, languageTag);

  return renderPlanHtml(
    {
      ...printContext,
      wishGroups: getAnsweredWishGroups(
        WISH_GROUPS,
        getWishValues(database, planId),
        serviceDateText,
      ),
      tasks: listTasks(database, planId),
      people: listPeople(database, planId),
      vendors: listVendors(database, planId),
      ledger: readLedger(database, planId),
      documents: listDocuments(database, planId),
      attachments,
    },
    sections,
  );
}
