import { fireEvent, screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createPlan, createTask } from '@tests/support/factories';
import { failWrites } from '@tests/support/failWrites';
import { launchApp, restartApp } from '@tests/support/launchApp';
import { fillField, pickDate, pressControl, pressDialogButton } from '@tests/support/userActions';

import { TASK_LIBRARY } from '@/content/tasks';
import { addDays } from '@/lib/dates/calendarDates';
import { EARLY_SERVICE_DATE_ERROR } from '@/lib/plans/planForm';

async function openWishes(rows) {
  const context = await launchApp(rows);
  await pressControl('Wishes and key facts');
  return context;
}

test('keeps typed text when the app closes while the field has focus', async () => {
  const context = await openWishes();
  fireEvent.changeText(screen.getByLabelText('Music'), 'Moon River');

  await restartApp(context);
  await pressControl('Wishes and key facts');

  expect(screen.getByLabelText('Music')).toHaveDisplayValue('Moon River');
});

test('saves a choice, and clears it at a second press', async () => {
  const context = await openWishes();

  await pressControl('Cremation', 'radio');
  expect(readRows(context, 'wishes')).toMatchObject([{ value: 'cremation' }]);

  await pressControl('Cremation', 'radio');
  expect(readRows(context, 'wishes')).toEqual([]);
});

test('asks for no service date when planning ahead', async () => {
  await openWishes({ plans: [createPlan({ planningAhead: true })] });

  expect(screen.getByText(/Write down what you want/)).toBeVisible();
  expect(screen.queryByText('Service date')).toBeNull();
});

test('moves the due dates that count from the service date, and says so', async () => {
  const template = TASK_LIBRARY.afterDeath.find(
    ({ due, when }) => due?.anchor === 'serviceDate' && !when,
  );
  const task = createTask({ templateKey: template.key, phase: template.phase });
  const context = await openWishes({
    plans: [createPlan({ dateOfDeath: '2027-01-06' })],
    tasks: [task],
  });

  await pickDate('Service date', '2027-01-30');

  const storedTask = readRows(context, 'tasks').find(({ id }) => id === task.id);
  expect(storedTask.dueDate).toBe(addDays('2027-01-30', template.due.dayOffset));
  expect(screen.getByText(/Saved.*1 due date was changed/)).toBeVisible();
});

test('refuses a service date before the death, but saves the other fields', async () => {
  const context = await openWishes({ plans: [createPlan({ dateOfDeath: '2027-01-06' })] });

  await pickDate('Service date', '2026-01-30');
  await fillField('Music', 'Moon River');

  expect(screen.getByRole('alert')).toHaveTextContent(EARLY_SERVICE_DATE_ERROR);
  expect(readRows(context, 'plans')).toMatchObject([{ serviceDate: null }]);
  expect(readRows(context, 'wishes')).toHaveLength(1);
});

describe('after a failed write', () => {
  let context;
  let allowWrites;

  beforeEach(async () => {
    context = await openWishes();
    allowWrites = failWrites(context);
    await fillField('Music', 'Moon River');
    await pressDialogButton(context, 'OK');
  });

  afterEach(() => allowWrites());

  test('says that the changes are not saved', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
  });

  test.each(['Save', 'Back'])('writes the text when %s is pressed', async (buttonName) => {
    allowWrites();

    await pressControl(buttonName);

    expect(readRows(context, 'wishes')).toMatchObject([{ value: 'Moon River' }]);
  });

  test('writes the text with the next change', async () => {
    allowWrites();

    await fillField('Readings', 'Psalm 23');

    expect(readRows(context, 'wishes')).toHaveLength(2);
  });

  test('asks before leaving while writes still fail', async () => {
    await pressControl('Back');
    await pressDialogButton(context, 'Stay');

    expect(screen.getByLabelText('Music')).toHaveDisplayValue('Moon River');
  });
});
