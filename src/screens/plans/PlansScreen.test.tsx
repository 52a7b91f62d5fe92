import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { createPlan, createVendor } from '@tests/support/factories';
import { failStatement } from '@tests/support/failStatement';
import { launchApp } from '@tests/support/launchApp';
import { openSetting, pressRowAction } from '@tests/support/planActions';
import { fillField, pressControl, pressDialogButton } from '@tests/support/userActions';

const plans = [
  createPlan(),
  createPlan({ id: 'plan-2', name: 'My plan', createdAt: '2027-01-06T12:00:00.000Z' }),
];

async function openPlans() {
  const context = await launchApp({ plans, vendors: [createVendor()] });
  await openSetting('Plans');
  return context;
}

test('renames another plan without switching to it', async () => {
  await openPlans();

  await pressRowAction('My plan', 'Rename');
  await fillField('Name', 'Plan for Mom');
  await pressControl('Save');

  expect(screen.getByRole('radio', { name: 'Plan for Mom' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Plan for Dad' })).toBeChecked();
});

test('pressing the open plan shows its Dashboard', async () => {
  await openPlans();

  await pressControl('Plan for Dad', 'radio');

  expect(screen.getByRole('heading', { name: 'Plan for Dad' })).toBeVisible();
});

test('cancelling a deletion keeps the plan', async () => {
  const context = await openPlans();

  await pressRowAction('My plan', 'Delete plan');
  await pressDialogButton(context, 'Cancel');

  expect(readRows(context, 'plans')).toEqual(plans);
});

test('no plan is created when its vendors cannot be copied', async () => {
  const context = await openPlans();
  const warning = jest.spyOn(console, 'warn').mockImplementation();
  failStatement(context, 'INSERT ON vendors');

  await pressControl('New plan');
  await pressControl('Plan for Dad (1 vendor)', 'radio');
  await pressControl('Save');
  warning.mockRestore();

  expect(context.platform.dialogs.getOpenDialog().title).toBe('This could not be saved');
  expect(readRows(context, 'plans')).toEqual(plans);
});
