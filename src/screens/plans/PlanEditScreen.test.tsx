import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { TODAY } from '@tests/support/createTestPlatform';
import { failWrites } from '@tests/support/failWrites';
import { completeFirstRun, openSetting, readTemplateTasks } from '@tests/support/planActions';
import { fillField, pickDate, pressControl } from '@tests/support/userActions';

async function openPlanDetails() {
  const context = await completeFirstRun(TODAY);
  await openSetting('Plan details');
  return context;
}

test('saves new names without a dialog', async () => {
  const context = await openPlanDetails();

  await fillField('Plan name', 'For Dad');
  await fillField('Person’s name', 'Sam Ortiz');
  await pressControl('Save');

  expect(readRows(context, 'plans')).toMatchObject([
    { name: 'For Dad', deceasedName: 'Sam Ortiz' },
  ]);
  expect(context.platform.dialogs.getOpenDialog()).toBeNull();
});

test('clearing the date of death clears the suggested due dates and says so', async () => {
  const context = await openPlanDetails();

  await pressControl('Clear date of death');
  await pressControl('Save');

  expect(readTemplateTasks(context)['make-first-call'].dueDate).toBeNull();
  expect(context.platform.dialogs.getOpenDialog().message).toBe('1 due date was changed.');
});

test('rejects a service date before the death', async () => {
  await openPlanDetails();

  await pickDate('Service date', '2027-01-06');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The service cannot be before the date of death.',
  );
});

test('switching to planning ahead replaces the template and drops the date of death', async () => {
  const context = await openPlanDetails();

  await pressControl('Planning ahead', 'switch');
  await pressControl('Save');

  expect(readRows(context, 'plans')).toMatchObject([{ planningAhead: true, dateOfDeath: null }]);
  expect(readTemplateTasks(context)).toHaveProperty('ahead-name-agent');
  expect(readTemplateTasks(context)).not.toHaveProperty('make-first-call');
});

test('a failed save is reported and keeps the typed text', async () => {
  const context = await openPlanDetails();
  await fillField('Plan name', 'For Dad');
  const restoreWrites = failWrites(context);

  await pressControl('Save');
  restoreWrites();

  expect(context.platform.dialogs.getOpenDialog().title).toBe('This could not be saved');
  expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('For Dad');
});
