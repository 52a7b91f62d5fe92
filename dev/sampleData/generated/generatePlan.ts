import { faker } from '@faker-js/faker/locale/en';

import { addDays, toCalendarDate } from '@/lib/dates/calendarDates';
import type { ServiceContext } from '@/services/ServiceContext';
import { writeToPlan } from '@/services/writeToPlan';
import { updatePlan } from '@/storage/plans';
import { startPlan } from '@/storage/startPlan';

import { generateDocument } from './generateDocument';
import { generateExpense } from './generateExpense';
import { generateTasks } from './generateTasks';
import { generateVendor } from './generateVendor';

const USUAL_ROW_COUNTS = { tasks: 100, expenses: 100, vendors: 30, documents: 50 };
const PERSON_COUNT = 6;

/**
 * Inserts an active plan of `scale` times the usual size, two weeks after the death. The same
 * `seed` gives the same rows. It writes no files.
 */
export function generatePlan(
  serviceContext: ServiceContext,
  { scale, seed }: { scale: number; seed: number },
): void {
  faker.seed(seed);

  writeToPlan(serviceContext, faker.string.uuid(), (writeContext) => {
    const today = toCalendarDate(writeContext.now);
    const context = {
      ...writeContext,
      generateId: () => faker.string.uuid(),
      faker,
      today,
      personNames: faker.helpers.uniqueArray(faker.person.firstName, PERSON_COUNT),
    };
    const dateOfDeath = addDays(today, -14);

    startPlan(context, { name: 'Plan for Dad', planningAhead: false, dateOfDeath }, 'USD');
    updatePlan(context.database, context.planId, { budgetMinorUnits: 3_000_000 * scale });
    generateTasks(context, USUAL_ROW_COUNTS.tasks * scale);
    const vendorIds = Array.from({ length: USUAL_ROW_COUNTS.vendors * scale }, (_, index) =>
      generateVendor(context, index),
    );
    for (let index = 0; index < USUAL_ROW_COUNTS.expenses * scale; index += 1) {
      generateExpense(context, index, vendorIds);
    }
    for (let index = 0; index < USUAL_ROW_COUNTS.documents * scale; index += 1) {
      generateDocument(context, index);
    }
  });
}
