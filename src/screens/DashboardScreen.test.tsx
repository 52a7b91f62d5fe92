import { act, screen } from '@testing-library/react-native';
import { TODAY } from '@tests/support/createTestPlatform';
import { createDocument, createExpense, createPlan, createTask } from '@tests/support/factories';
import { launchApp, restartApp } from '@tests/support/launchApp';
import { pressControl, returnToForeground } from '@tests/support/userActions';

const firstTask = createTask({ title: 'Tell the family' });
const rowsWithoutBackup = {
  plans: [createPlan({ createdAt: '2026-12-01T12:00:00.000Z' })],
  documents: [createDocument()],
};

test('the next step opens its task', async () => {
  await launchApp({ tasks: [firstTask] });

  await pressControl(/^Next step/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tell the family');
});

test('with no tasks it shows 0% and "Add a task"', async () => {
  await launchApp();

  expect(screen.getByText('0%')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add a task' })).toBeVisible();
});

test('with every task done it shows one quiet line', async () => {
  await launchApp({ tasks: [createTask({ done: true })] });

  expect(screen.getByText('Nothing on your checklist needs you now.')).toBeVisible();
});

test('a task that became overdue in the background is the next step on return', async () => {
  const dueTask = createTask({ title: 'Sign the form', phase: 'admin', dueDate: TODAY });
  const { platform } = await launchApp({ tasks: [firstTask, dueTask] });

  platform.clock.now = new Date('2027-01-08T00:01');
  await returnToForeground();

  expect(screen.getByLabelText('Next step, Sign the form, Overdue')).toBeVisible();
});

test('a task that becomes overdue while the app is open is the next step', async () => {
  const dueAt = new Date(`${TODAY}T10:01`).toISOString();
  const dueTask = createTask({ title: 'Sign the form', phase: 'admin', dueAt });
  const { platform } = await launchApp({ tasks: [firstTask, dueTask] });

  platform.clock.now = new Date(`${TODAY}T10:02`);
  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByLabelText('Next step, Sign the form, Overdue')).toBeVisible();
});

test('summarizes spending against the budget', async () => {
  await launchApp({
    plans: [createPlan({ budgetMinorUnits: 500_000 })],
    expenses: [createExpense({ amountMinorUnits: 410_000 })],
  });

  const name = 'Budget, $4,100 of $5,000, 82%, Approaching budget';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('a dismissed questions card stays hidden after a restart', async () => {
  const context = await launchApp();

  await pressControl('No thanks');
  await restartApp(context);

  expect(screen.queryByText('Answer questions')).toBeNull();
});

test('shows one prompt at a time', async () => {
  await launchApp(rowsWithoutBackup);
  expect(screen.queryByText('Answer questions')).toBeNull();

  await pressControl('Dismiss backup reminder');

  expect(screen.queryByText('Back up now')).toBeNull();
  expect(screen.getByText('Answer questions')).toBeVisible();
});

test('the backup reminder opens the backup screen', async () => {
  await launchApp(rowsWithoutBackup);

  await pressControl('This plan has no backup. Back up now');

  expect(screen.getByRole('heading', { name: 'Backup' })).toBeVisible();
});

test('"Wishes and key facts" opens the wishes', async () => {
  await launchApp();

  await pressControl('Wishes and key facts');

  expect(screen.getByRole('heading', { name: /^Wishes/ })).toBeVisible();
});
