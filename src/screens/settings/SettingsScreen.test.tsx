import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createPlan, createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openSetting, readTemplateTasks } from '@tests/support/planActions';
import { pressControl, pressDialogButton } from '@tests/support/userActions';

const ownTask = createTask();
const templateTask = createTask({ templateKey: 'make-first-call', done: true, notes: 'Nurse Kim' });

test('shows the name and version of the app', async () => {
  await launchApp();

  await pressControl('Settings');

  expect(screen.getByText('Rosemary 1.0.0')).toBeVisible();
});

test.each([
  [null, 'No backup yet'],
  [new Date('2027-01-03T23:30').toISOString(), 'Jan 3'],
])('a lastBackupAt of %s reads "%s"', async (lastBackupAt, expected) => {
  await launchApp({ plans: [createPlan({ lastBackupAt })] });

  await pressControl('Settings');

  expect(screen.getByLabelText(`Back up this plan, ${expected}`)).toBeVisible();
});

test('does not offer "A death has occurred" after a death', async () => {
  await launchApp();

  await pressControl('Settings');

  expect(screen.queryByText('A death has occurred')).toBeNull();
});

test('a reset reopens a template task and keeps its notes', async () => {
  const context = await launchApp({ tasks: [templateTask] });

  await openSetting('Reset checklist to template');
  await pressDialogButton(context, 'Reset');

  expect(readTemplateTasks(context)['make-first-call']).toMatchObject({
    done: false,
    notes: 'Nurse Kim',
  });
});

test.each([
  ['Reset and keep my tasks', 1],
  ['Reset and remove my tasks', 0],
])('"%s" leaves %i of the user’s own tasks', async (buttonLabel, expectedCount) => {
  const context = await launchApp({ tasks: [ownTask] });

  await openSetting('Reset checklist to template');
  await pressDialogButton(context, buttonLabel);

  const ownTasks = readRows(context, 'tasks').filter((task) => task.templateKey === null);
  expect(ownTasks).toHaveLength(expectedCount);
});

test('cancelling a reset changes nothing', async () => {
  const context = await launchApp({ tasks: [ownTask, templateTask] });

  await openSetting('Reset checklist to template');
  await pressDialogButton(context, 'Cancel');

  expect(readRows(context, 'tasks')).toEqual([ownTask, templateTask]);
});
