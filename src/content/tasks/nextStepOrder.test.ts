import { TODAY } from '@tests/support/createTestPlatform';
import { createPlan } from '@tests/support/factories';
import { createTailoringInput } from '@tests/support/tailoringFactories';

import { findNextStep } from '@/lib/checklist/findNextStep';
import { addDays, toLocalDate } from '@/lib/dates/calendarDates';
import { tailorTasks } from '@/lib/tailoring/tailorTasks';

import { TASK_LIBRARY } from '.';

const EXPEDITED_BURIAL = { disposition: 'burial', tradition: 'jewish', expeditedFuneral: 'yes' };

/** Seeds on the date of death, then completes each next step `dayOffset` days later. */
function listNextStepKeys({ answers, serviceDate = null }, dayOffset) {
  const plan = createPlan({ dateOfDeath: TODAY, serviceDate });
  const now = toLocalDate(addDays(TODAY, dayOffset), '12:00').toISOString();
  const seededTasks = tailorTasks(createTailoringInput(TASK_LIBRARY, { plan }));
  const tasks = tailorTasks(
    createTailoringInput(TASK_LIBRARY, { plan, answers, tasks: seededTasks }),
  );

  const keys = [];
  for (let task = findNextStep(tasks, now); task; task = findNextStep(tasks, now)) {
    keys.push(task.templateKey);
    task.done = true;
  }
  return keys;
}

describe.each([0, 1])('%i days after the death', (dayOffset) => {
  test.each([
    {
      name: 'no answers',
      answers: {},
      expected: [
        'make-first-call',
        'check-on-dependents-and-pets',
        'share-donor-wishes',
        'tell-close-family',
        'find-funeral-wishes',
        'arrange-transport',
        'secure-home',
      ],
    },
    {
      name: 'an expected death',
      answers: { circumstance: 'expected' },
      expected: ['make-first-call', 'take-time-to-say-goodbye', 'arrange-transport'],
    },
    {
      name: 'a sudden death with dependents',
      answers: { circumstance: 'sudden', dependents: 'yes' },
      expected: [
        'make-first-call',
        'arrange-dependent-care',
        'contact-medical-examiner',
        'arrange-transport',
      ],
    },
    {
      name: 'a Buddhist family',
      answers: { tradition: 'buddhist' },
      expected: ['make-first-call', 'discuss-buddhist-customs', 'arrange-transport'],
    },
    {
      name: 'a body donation',
      answers: { disposition: 'donation' },
      expected: [
        'make-first-call',
        'call-donation-program',
        'share-donor-wishes',
        'sign-donation-forms',
        'choose-funeral-home',
      ],
    },
    {
      name: 'a burial on the day after the death',
      answers: EXPEDITED_BURIAL,
      serviceDate: addDays(TODAY, 1),
      expected: [
        'make-first-call',
        'tell-close-family',
        'call-clergy',
        'choose-funeral-home',
        'arrange-transport',
        'get-burial-permit',
        'arrange-grave',
        'set-service-date',
        'share-service-details',
        'secure-home',
        'write-obituary',
      ],
    },
    {
      name: 'a service two days after the death',
      answers: {},
      serviceDate: addDays(TODAY, 2),
      expected: [
        'make-first-call',
        'share-service-details',
        'write-obituary',
        'choose-readings-and-music',
      ],
    },
  ])('orders the next steps for $name', ({ expected, ...family }) => {
    const keys = listNextStepKeys(family, dayOffset);

    expect(keys.filter((key) => expected.includes(key))).toEqual(expected);
  });
});
