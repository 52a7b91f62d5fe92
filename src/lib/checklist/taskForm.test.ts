import { createTask } from '@tests/support/factories';
import * as v from 'valibot';

import { applyTaskDetails, getTaskFormValues, taskFormSchema } from './taskForm';

function editTask(task, edits) {
  const details = v.parse(taskFormSchema, { ...getTaskFormValues(task), ...edits });
  return applyTaskDetails(task, details, '2027-01-07T18:00:00.000Z');
}

test.each([{}, { dueDate: '2027-06-10' }, { dueAt: '2027-06-10T14:00:00.000Z' }, { done: true }])(
  'saving a task with %j unedited changes nothing',
  (columns) => {
    const task = createTask(columns);

    expect(editTask(task, {})).toEqual(task);
  },
);

test.each([{ title: 'Another title' }, { phase: 'admin' }])('%j marks the task edited', (edits) => {
  expect(editTask(createTask(), edits).isEdited).toBe(true);
});

test.each(['2027-02-01', null])(
  'a due date changed to %s is marked as set by the user',
  (dueDate) => {
    expect(editTask(createTask({ dueDate: '2027-01-09' }), { dueDate }).isDueSetByUser).toBe(true);
  },
);

test('clearing the due date also clears its time', () => {
  const task = createTask({ dueAt: '2027-06-10T14:00:00.000Z' });

  expect(editTask(task, { dueDate: null })).toMatchObject({ dueDate: null, dueAt: null });
});
