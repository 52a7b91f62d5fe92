import { fireEvent, screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createTask } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { flushUpdates, launchApp } from '@tests/support/launchApp';
import {
  fillField,
  getLabels,
  openTab,
  pickDate,
  pickDateTime,
  pressControl,
  pressDialogButton,
} from '@tests/support/userActions';

import { getTask } from '@/storage/tasks';

async function openForm(buttonName, tasks = []) {
  const context = await launchApp({ tasks });
  await openTab('Checklist');
  await pressControl(buttonName);
  return context;
}

describe('a new task', () => {
  test('is added at the end of its phase', async () => {
    await openForm('Add task', [createTask({ title: 'A' })]);

    await fillField('Title', '  Feed the cat ');
    await pressControl('Save');

    expect(getLabels('checkbox')).toEqual(['A', 'Feed the cat']);
  });

  test.each([
    ['   ', /^Enter a title/],
    ['x'.repeat(121), /up to 120 characters/],
  ])('with an invalid title shows the cause and keeps the text', async (title, expected) => {
    await openForm('Add task');

    await fillField('Title', title);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText('Title').props.value).toBe(title);
  });

  test('is written once on a double tap', async () => {
    const context = await openForm('Add task');
    await fillField('Title', 'Feed the cat');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(readRows(context, 'tasks')).toHaveLength(1);
  });

  test('can be saved again after a failed write', async () => {
    const context = await openForm('Add task');
    await fillField('Title', 'Feed the cat');
    const allowWrites = failWrites(context);
    await pressControl('Save');
    await pressDialogButton(context, 'OK');

    allowWrites();
    await pressControl('Save');

    expect(getLabels('checkbox')).toEqual(['Feed the cat']);
  });

  test('with a due date and no time stores a calendar date', async () => {
    const context = await openForm('Add task');

    await fillField('Title', 'Feed the cat');
    await pickDate('Due date', '2027-06-10');
    await pressControl('Save');

    expect(readRows(context, 'tasks')).toMatchObject([{ dueDate: '2027-06-10', dueAt: null }]);
  });

  test('with a due time stores an instant', async () => {
    setTimeZone('America/New_York');
    const context = await openForm('Add task');

    await fillField('Title', 'Meet the director');
    await pickDate('Due date', '2027-03-14');
    await pickDateTime('Time', '2027-01-07T13:00');
    await pressControl('Save');

    const dueAt = '2027-03-14T17:00:00.000Z';
    expect(readRows(context, 'tasks')).toMatchObject([{ dueDate: null, dueAt }]);
  });
});

describe('closing with edits', () => {
  async function closeEditedForm() {
    const context = await openForm('A', [createTask({ title: 'A' })]);
    await fillField('Title', 'B');
    await pressControl('Close');
    return context;
  }

  test('"Keep editing" keeps the text', async () => {
    await pressDialogButton(await closeEditedForm(), 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('B');
  });

  test('"Discard" returns to the unchanged checklist', async () => {
    await pressDialogButton(await closeEditedForm(), 'Discard');

    expect(getLabels('checkbox')).toEqual(['A']);
  });
});

describe('after Wishes moves the due date of the open task', () => {
  async function moveServiceDate() {
    const task = createTask({ title: 'A', templateKey: 'write-obituary' });
    const context = await openForm('A', [task]);
    await fillField('Notes', 'Psalm 23');
    await pressControl('Open wishes');
    await pickDate('Service date', '2027-01-20');
    await pressControl('Back');
    return { context, taskId: task.id };
  }

  test('Save keeps both the new date and the typed notes', async () => {
    const { context, taskId } = await moveServiceDate();

    await pressControl('Save');

    expect(getTask(context.database, taskId)).toMatchObject({
      notes: 'Psalm 23',
      dueDate: '2027-01-17',
      isDueSetByUser: false,
    });
  });

  test('Close still asks about the typed notes', async () => {
    const { context } = await moveServiceDate();

    await pressControl('Close');

    expect(context.platform.dialogs.getOpenDialog().title).toBe('Discard your changes?');
  });
});

describe('an existing task', () => {
  test('goes to the end of the phase that it moves to', async () => {
    await openForm('A', [createTask({ title: 'A' }), createTask({ title: 'B', phase: 'admin' })]);

    await pressControl('Admin & After Care', 'radio');
    await pressControl('Save');

    expect(getLabels('checkbox')).toEqual(['B', 'A']);
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after Delete task and "%s" leaves %i rows', async (dialogButton, rowCount) => {
    const context = await openForm('A', [createTask({ title: 'A' })]);

    await pressControl('Delete task');
    await pressDialogButton(context, dialogButton);

    expect(readRows(context, 'tasks')).toHaveLength(rowCount);
  });
});

test('"Mark done" completes a task that the user added', async () => {
  const context = await launchApp({ tasks: [createTask()] });
  await pressControl(/^Next step/);

  await pressControl('Mark done');

  expect(readRows(context, 'tasks')).toMatchObject([{ done: true }]);
});

test('a task that a choice in Wishes removed under its form can still be saved', async () => {
  const task = createTask({ title: 'A', templateKey: 'decide-disposition' });
  const context = await openForm('A', [task]);
  await fillField('Notes', 'Agreed with Sam');
  await pressControl('Open wishes');
  await pressControl(/^Cremation/, 'radio');
  await pressControl('Back');

  await pressControl('Save');

  expect(getTask(context.database, task.id).notes).toBe('Agreed with Sam');
});

test('a task that Wishes removed and added again under its form can still be deleted', async () => {
  const context = await openForm('A', [
    createTask({ title: 'A', templateKey: 'decide-disposition' }),
  ]);
  await pressControl('Open wishes');
  await pressControl(/^Cremation/, 'radio');
  await pressControl(/^No preference/, 'radio');
  await pressControl('Back');

  await pressControl('Delete task');
  await pressDialogButton(context, 'Delete');

  const templateKeys = readRows(context, 'tasks').map((task) => task.templateKey);
  expect(templateKeys).not.toContain('decide-disposition');
});
