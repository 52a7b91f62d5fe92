import { addDays, toCalendarDate } from '@/lib/dates/calendarDates';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { openServiceContext } from '@/services/ServiceContext';
import { writeToPlan } from '@/services/writeToPlan';
import { startPlan } from '@/storage/startPlan';

import { insertSampleDocuments } from './insertSampleDocuments';
import { insertSampleExpenses } from './insertSampleExpenses';
import { insertSampleTasks } from './insertSampleTasks';
import { insertSampleVendors } from './insertSampleVendors';
import { insertSampleWishes } from './insertSampleWishes';
import { getSampleName } from './SampleContext';

const SAMPLE_NAMES = ['empty', 'typical', 'crowded'];

export async function insertSamplePlan(
  platform: PlatformAdapters,
  sampleName: string,
): Promise<void> {
  if (!SAMPLE_NAMES.includes(sampleName)) {
    throw new RangeError(`sampleName must be one of ${SAMPLE_NAMES}, received ${sampleName}`);
  }

  const serviceContext = await openServiceContext(platform, () => undefined);
  const planId = platform.generateId();
  const isCrowded = sampleName === 'crowded';

  writeToPlan(serviceContext, planId, (writeContext) => {
    const today = toCalendarDate(writeContext.now);
    const context = { ...writeContext, today, isCrowded };
    const name = getSampleName(context, 'Plan for Dad');

    startPlan(context, { name, planningAhead: false, dateOfDeath: addDays(today, -1) }, 'USD');
    if (sampleName === 'empty') return;

    insertSampleTasks(context);
    insertSampleVendors(context);
    insertSampleExpenses(context);
    insertSampleWishes(context);
  });

  if (sampleName !== 'empty') await insertSampleDocuments(serviceContext, planId, isCrowded);
}
