import { TODAY } from '@tests/support/createTestPlatform';
import { createPlan } from '@tests/support/factories';
import { createTailoringInput } from '@tests/support/tailoringFactories';
import fc from 'fast-check';

import { listTailoringQuestions } from '@/content/tailoringQuestions';
import { addDays } from '@/lib/dates/calendarDates';
import { selectPreFuneralTasks } from '@/lib/tailoring/funeralHeld';
import { tailorTasks } from '@/lib/tailoring/tailorTasks';
import { PHASES } from '@/lib/types/task';

import { findTaskTemplate, TASK_LIBRARY } from '.';

/** A checklist holds at most one task of each group: they repeat or contradict each other. */
const EXCLUSIVE_GROUPS = [
  ['decide-disposition', 'arrange-grave', 'authorize-cremation', 'call-donation-program'],
  ['choose-casket-or-urn', 'choose-casket', 'choose-urn', 'sign-donation-forms'],
  ['choose-resting-place', 'order-headstone', 'plan-for-ashes'],
  ['arrange-transport', 'arrange-journey-home', 'call-donation-program'],
  ['get-burial-permit', 'authorize-cremation', 'call-donation-program'],
  ['decide-embalming', 'tell-provider-deadline'],
  ['decide-embalming', 'call-donation-program'],
  ['plan-viewing', 'tell-provider-deadline'],
  ['plan-viewing', 'plan-donor-memorial'],
  ['ask-travelers-for-dates', 'tell-provider-deadline'],
  ['take-time-to-say-goodbye', 'contact-medical-examiner'],
  ['choose-officiant', 'choose-celebrant', 'call-clergy'],
  ['check-military-service', 'find-discharge-papers'],
  ['check-on-dependents-and-pets', 'arrange-dependent-care', 'arrange-pet-care'],
  ['ask-about-survivor-benefits', 'claim-spouse-benefits'],
  ['ask-about-survivor-benefits', 'claim-dependent-benefits'],
  ['claim-spouse-benefits', 'confirm-who-decides'],
  ['contact-employer-or-pension', 'claim-work-benefits', 'notify-pension-plans'],
  ['find-will', 'search-for-will', 'file-will', 'choose-administrator'],
  ['find-grief-support', 'find-hospice-support', 'find-sudden-loss-support'],
];

const QUESTIONS = listTailoringQuestions(false);

const answersArbitrary = fc.record(
  Object.fromEntries(
    QUESTIONS.map(({ key, options }) => [
      key,
      fc.constantFrom(...options.map(({ value }) => value)),
    ]),
  ),
  { requiredKeys: [] },
);

function createDateArbitrary(min, max) {
  return fc.option(fc.integer({ min, max }).map((dayOffset) => addDays(TODAY, dayOffset)));
}

const datesArbitrary = fc.record({
  dateOfDeath: createDateArbitrary(-3, 0),
  serviceDate: createDateArbitrary(-1, 5),
});

function seedTasks(answers, planFields = {}) {
  return tailorTasks(createTailoringInput(TASK_LIBRARY, { answers, plan: createPlan(planFields) }));
}

function getKeys(tasks) {
  return tasks.map((task) => task.templateKey);
}

function getImmediateKeys(tasks) {
  return getKeys(tasks.filter((task) => task.phase === 'immediate'));
}

/** Answers one question at a time, for an adult, with the option that `selectCount` prefers. */
function findExtremeTaskCount(selectCount) {
  let answers = {};
  for (const { key, options } of QUESTIONS) {
    const candidates = [
      answers,
      ...options.map(({ value }) => ({ ...answers, [key]: value })),
    ].filter(({ job }) => job !== 'child');
    const counts = candidates.map((candidate) => seedTasks(candidate).length);
    answers = candidates[counts.indexOf(selectCount(...counts))];
  }
  return seedTasks(answers).length;
}

describe('with no answers', () => {
  test('seeds about 45 tasks', () => {
    expect(Math.abs(seedTasks({}).length - 45)).toBeLessThanOrEqual(3);
  });

  test('seeds at most 10 Immediate tasks', () => {
    expect(getImmediateKeys(seedTasks({})).length).toBeLessThanOrEqual(10);
  });

  test('leaves the essentials open after the funeral', () => {
    const tasks = seedTasks({}).filter((task) => task.phase !== 'admin');
    const preFuneralTasks = selectPreFuneralTasks(TASK_LIBRARY, tasks);

    expect(getKeys(tasks.filter((task) => !preFuneralTasks.includes(task)))).toEqual([
      'secure-home',
      'plan-how-to-pay',
      'check-military-service',
      'gather-papers',
      'order-death-certificates',
    ]);
  });
});

describe('over 1,000 seeded combinations of answers and dates', () => {
  const samples = fc
    .sample(fc.tuple(answersArbitrary, datesArbitrary), { seed: 5, numRuns: 1000 })
    .map(([answers, dates]) => ({
      answers,
      dates,
      afterDeath: seedTasks(answers, dates),
      planningAhead: seedTasks(answers, { ...dates, planningAhead: true }),
    }));

  function findCounterexample(mode, isValid) {
    const sample = samples.find((candidate) => !isValid(candidate[mode]));
    return sample && { ...sample.answers, ...sample.dates };
  }

  test.each([
    ['starts with whom to call', (tasks) => tasks[0].templateKey === 'make-first-call'],
    [
      'has no duplicate task',
      (tasks) => new Set(tasks.map((task) => task.title)).size === tasks.length,
    ],
    [
      'has no overdue task',
      (tasks) => tasks.every(({ dueDate }) => dueDate === null || dueDate >= TODAY),
    ],
    ['has at most 65 tasks', (tasks) => tasks.length <= 65],
    [
      'dates at most two Immediate tasks',
      (tasks) => getImmediateKeys(tasks.filter((task) => task.dueDate)).length <= 2,
    ],
  ])('an after-death checklist %s', (_description, isValid) => {
    expect(findCounterexample('afterDeath', isValid)).toBeUndefined();
  });

  test.each(EXCLUSIVE_GROUPS.map((keys) => [keys]))('a checklist has at most one of %j', (keys) => {
    const isValid = (tasks) => getKeys(tasks).filter((key) => keys.includes(key)).length <= 1;

    expect(keys.map(findTaskTemplate)).not.toContain(null);
    expect(findCounterexample('afterDeath', isValid)).toBeUndefined();
  });

  test.each([
    ['has at least 20 tasks', (tasks) => tasks.length >= 20],
    [
      'fills every phase',
      (tasks) => new Set(tasks.map((task) => task.phase)).size === PHASES.length,
    ],
    ['has at most 3 Immediate tasks', (tasks) => getImmediateKeys(tasks).length <= 3],
    ['has no due date', (tasks) => tasks.every((task) => task.dueDate === null)],
  ])('a planning-ahead checklist %s', (_description, isValid) => {
    expect(findCounterexample('planningAhead', isValid)).toBeUndefined();
  });
});

test('the shortest checklist for an adult has at least 45 tasks', () => {
  expect(findExtremeTaskCount(Math.min)).toBeGreaterThanOrEqual(45);
});

test('the longest checklist has at most 65 tasks', () => {
  expect(findExtremeTaskCount(Math.max)).toBeLessThanOrEqual(65);
});

test('a prompt burial makes the permit, the clergy and the grave Immediate', () => {
  const tasks = seedTasks({ disposition: 'burial', tradition: 'muslim', expeditedFuneral: 'yes' });

  expect(getImmediateKeys(tasks)).toEqual(
    expect.arrayContaining(['get-burial-permit', 'call-clergy', 'arrange-grave']),
  );
});

test.each(['jewish', 'muslim', 'hindu'])(
  'the %s tradition alone implies no timing or disposition',
  (tradition) => {
    const tasks = seedTasks({ tradition });

    expect(getImmediateKeys(tasks)).toEqual(getImmediateKeys(seedTasks({})));
    expect(getKeys(tasks)).toContain('decide-disposition');
  },
);

test.each(['list-debts', 'file-final-tax-return', 'ask-about-probate', 'confirm-who-decides'])(
  'the checklist for a child omits "%s"',
  (key) => {
    expect(getKeys(seedTasks({ job: 'child', spouse: 'no' }))).not.toContain(key);
  },
);

test('a family with no spouse is still told about survivor benefits', () => {
  expect(getKeys(seedTasks({ spouse: 'no' }))).toContain('ask-about-survivor-benefits');
});

test.each([
  [-1, true],
  [-2, false],
])('for a death %i days from today, the organ donor task is seeded: %s', (dayOffset, expected) => {
  const tasks = seedTasks({}, { dateOfDeath: addDays(TODAY, dayOffset) });

  expect(getKeys(tasks).includes('share-donor-wishes')).toBe(expected);
});
