import { createTask } from '@tests/support/factories';
import fc from 'fast-check';

import { PHASES } from '@/lib/types/task';

import { findNextStep } from './findNextStep';

const NOW = new Date('2027-01-07T10:00').toISOString();
const DATES = ['2027-01-06', '2027-01-07', '2027-01-08'];

const dueArbitrary = fc.constantFrom(
  {},
  ...DATES.map((dueDate) => ({ dueDate })),
  ...DATES.map((date) => ({ dueAt: new Date(`${date}T09:00`).toISOString() })),
  ...DATES.map((date) => ({ dueAt: new Date(`${date}T23:00`).toISOString() })),
);

const tasksArbitrary = fc
  .uniqueArray(
    fc.record({
      phase: fc.constantFrom(...PHASES),
      position: fc.nat(50),
      done: fc.boolean(),
      due: dueArbitrary,
    }),
    { selector: ({ position }) => position },
  )
  .map((records) => records.map(({ due, ...columns }) => createTask({ ...due, ...columns })));

/** The specified order, computed from timestamps instead of the implementation's text keys. */
function getRank({ dueAt, dueDate, phase, position }) {
  const deadline = Date.parse(dueAt ?? `${dueDate ?? '2099-01-01'}T23:59:59.999`);
  const overdueRank = deadline < Date.parse(NOW) ? 0 : 1;
  return [overdueRank, PHASES.indexOf(phase), deadline, String(position).padStart(2, '0')].join();
}

test('returns the open task with the lowest rank', () => {
  fc.assert(
    fc.property(tasksArbitrary, (tasks) => {
      const [expected = null] = tasks
        .filter((task) => !task.done)
        .sort((first, second) => (getRank(first) < getRank(second) ? -1 : 1));

      expect(findNextStep(tasks, NOW)).toBe(expected);
    }),
    { seed: 988, numRuns: 500 },
  );
});

test.each([
  ['an overdue task over an earlier phase', { phase: 'admin', dueDate: '2027-01-06' }, {}],
  ['an earlier phase over a due date', {}, { phase: 'admin', dueDate: '2027-01-07' }],
  ['a dated task over an undated one', { position: 9, dueDate: '2027-03-01' }, { position: 1 }],
  ['the lower position', { position: 1 }, { position: 2 }],
])('prefers %s', (_description, expectedColumns, otherColumns) => {
  const expected = createTask(expectedColumns);

  expect(findNextStep([createTask(otherColumns), expected], NOW)).toBe(expected);
});
