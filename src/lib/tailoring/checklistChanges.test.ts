import { createTask } from '@tests/support/factories';

import { describeChecklistChanges, diffChecklists } from './checklistChanges';

const task = createTask();
const doneTask = createTask({ done: true });

test.each([
  ['1 task was added.', [], [task]],
  ['2 tasks were added and 1 task was removed.', [task], [createTask(), createTask()]],
  [
    '1 task was added, 1 task was moved to another phase and 1 due date was changed.',
    [task],
    [createTask(), { ...task, phase: 'admin', dueDate: '2027-01-09' }],
  ],
])('describes a change as "%s"', (expected, previousTasks, nextTasks) => {
  expect(describeChecklistChanges(diffChecklists(previousTasks, nextTasks))).toBe(expected);
});

test.each([
  ['a new position', task, { position: 99 }],
  ['a new due date on a done task', doneTask, { dueDate: '2027-01-09' }],
])('does not report %s', (_description, previousTask, changes) => {
  expect(
    describeChecklistChanges(diffChecklists([previousTask], [{ ...previousTask, ...changes }])),
  ).toBe('Your checklist did not need any changes.');
});
