import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { createTask } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { launchApp } from '@tests/support/launchApp';
import { getLabels, openTab, pressControl, swipeTask } from '@tests/support/userActions';

import * as taskChips from '@/hooks/checklist/useTaskChips';

const tasks = ['A', 'B', 'C'].map((title) => createTask({ title }));

async function openChecklist(rows = { tasks }) {
  const context = await launchApp(rows);
  await openTab('Checklist');
  return context;
}

test('a phase with no tasks says so', async () => {
  await openChecklist();

  expect(screen.getByLabelText('Arrangements, No tasks')).toBeVisible();
});

test('checking a task records when it was done', async () => {
  const context = await openChecklist({ tasks: [tasks[0]] });

  await pressControl('A', 'checkbox');

  const doneAt = context.platform.clock.now.toISOString();
  expect(readRows(context, 'tasks')).toMatchObject([{ done: true, doneAt }]);
});

test('unchecking a task clears when it was done', async () => {
  const context = await openChecklist({ tasks: [createTask({ title: 'A', done: true })] });

  await pressControl('A', 'checkbox');

  expect(readRows(context, 'tasks')).toMatchObject([{ done: false, doneAt: null }]);
});

test('checking a task re-renders that row and not the others', async () => {
  await openChecklist();
  // Each row calls this hook once a render. So does the Dashboard's next step, which is task A.
  const hookSpy = jest.spyOn(taskChips, 'useTaskChips');

  await pressControl('B', 'checkbox');

  const renderedTitles = hookSpy.mock.calls.map(([task]) => task.title);
  expect(renderedTitles.filter((title) => title !== 'A')).toEqual(['B']);
});

test('a failed write leaves the task open and says so', async () => {
  const context = await openChecklist();
  failWrites(context);

  await pressControl('A', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'A' })).not.toBeChecked();
  expect(context.platform.dialogs.getOpenDialog().title).toBe('This task could not be changed');
});

test.each([
  [{ dueDate: '2027-01-06' }, 'Overdue'],
  [{ dueDate: TODAY }, 'Today'],
  [{ dueAt: new Date(`${TODAY}T18:00`).toISOString() }, 'Today, 6:00 PM'],
])('a task with %j has the chip "%s"', async (due, expected) => {
  await openChecklist({ tasks: [createTask(due)] });

  expect(screen.getByText(expected)).toBeVisible();
});

test('a short swipe does not delete', async () => {
  await openChecklist();

  await swipeTask(tasks[0], -60);

  expect(getLabels('checkbox')).toEqual(['A', 'B', 'C']);
});

test('each of two swiped tasks can be restored', async () => {
  await openChecklist();
  await swipeTask(tasks[0]);
  await swipeTask(tasks[1]);

  for (const button of screen.getAllByRole('button', { name: 'Undo' })) {
    await userEvent.press(button);
  }

  expect(getLabels('checkbox')).toEqual(['A', 'B', 'C']);
});

test('Undo is offered for 5 seconds', async () => {
  await openChecklist();
  await swipeTask(tasks[0]);

  act(() => jest.advanceTimersByTime(4999));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test.each([
  ['Move up: B', ['B', 'A', 'C']],
  ['Move down: B', ['A', 'C', 'B']],
  ['Move up: A', ['A', 'B', 'C']],
])('"%s" gives the order %j', async (buttonName, expected) => {
  await openChecklist();
  await pressControl('Checklist options');
  await pressControl('Reorder tasks');

  await pressControl(buttonName);

  expect(getLabels('checkbox')).toEqual(expected);
});

test.each([
  ['delete', ['A', 'C']],
  ['moveUp', ['B', 'A', 'C']],
  ['moveDown', ['A', 'C', 'B']],
])('the accessibility action "%s" on B gives %j', async (actionName, expected) => {
  await openChecklist();

  const row = screen.getByRole('button', { name: 'B' });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(getLabels('checkbox')).toEqual(expected);
});
