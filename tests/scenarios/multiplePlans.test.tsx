import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import {
  createDocument,
  createExpense,
  createPlan,
  createShareLink,
  createTask,
  createVendor,
  PLAN_ID,
} from '@tests/support/factories';
import { launchApp, restartApp } from '@tests/support/launchApp';
import { openSetting, pressRowAction } from '@tests/support/planActions';
import { writePrivateFile } from '@tests/support/shareLinkContext';
import {
  fillField,
  getLabels,
  openTab,
  pressControl,
  pressDialogButton,
  swipeTask,
} from '@tests/support/userActions';

const secondPlan = createPlan({
  id: 'plan-2',
  name: 'Plan for Mom',
  createdAt: '2027-01-06T12:00:00.000Z',
});
const plans = [createPlan(), secondPlan];

async function switchToPlan(name) {
  await openSetting('Plans');
  await pressControl(name, 'radio');
}

async function deletePlan(context, name) {
  await openSetting('Plans');
  await pressRowAction(name, 'Delete plan');
  await pressDialogButton(context, 'Delete plan');
}

test('a new plan opens on its own Dashboard, with no records of the first', async () => {
  await launchApp({ vendors: [createVendor()], expenses: [createExpense()] });
  await openSetting('Plans');

  await pressControl('New plan');
  await fillField('Plan name', 'Plan for Mom');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Plan for Mom' })).toBeVisible();
  expect(screen.getByLabelText('Vendors, 0 contacts')).toBeVisible();
  expect(screen.getByLabelText('Expenses, $0 spent')).toBeVisible();
});

test('a new plan can copy the vendors of another', async () => {
  const context = await launchApp({ vendors: [createVendor()] });
  await openSetting('Plans');

  await pressControl('New plan');
  await pressControl('Plan for Dad (1 vendor)', 'radio');
  await pressControl('Save');

  expect(screen.getByLabelText('Vendors, 1 contact')).toBeVisible();
  expect(readRows(context, 'vendors')).toHaveLength(2);
});

test('after a switch the totals and the checklist hold only that plan', async () => {
  await launchApp({
    plans,
    tasks: [
      createTask({ title: 'For Dad' }),
      createTask({ planId: secondPlan.id, title: 'For Mom' }),
    ],
    expenses: [createExpense(), createExpense({ planId: secondPlan.id, amountMinorUnits: 5000 })],
    documents: [createDocument()],
  });

  await switchToPlan('Plan for Mom');

  expect(screen.getByLabelText('Expenses, $50 spent')).toBeVisible();
  expect(screen.getByLabelText('Documents, 0 files')).toBeVisible();
  await openTab('Checklist');
  expect(getLabels('checkbox')).toEqual(['For Mom']);
});

test('the chosen plan is still open after a restart', async () => {
  const context = await launchApp({ plans });
  await switchToPlan('Plan for Mom');

  await restartApp(context);

  expect(screen.getByRole('heading', { name: 'Plan for Mom' })).toBeVisible();
});

test('an Undo does not survive a switch', async () => {
  const task = createTask();
  await launchApp({ plans, tasks: [task] });
  await openTab('Checklist');
  await swipeTask(task);
  await openTab('Home');
  await openSetting('Plans');
  expect(screen.getByLabelText('Undo')).toBeVisible();

  await pressControl('Plan for Mom', 'radio');

  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('deleting the open plan opens the remaining one', async () => {
  const context = await launchApp({ plans });

  await deletePlan(context, 'Plan for Dad');

  expect(screen.getByRole('heading', { name: 'Plan for Mom' })).toBeVisible();
});

test('deleting the only plan returns to first run', async () => {
  const context = await launchApp({ tasks: [createTask()] });

  await deletePlan(context, 'Plan for Dad');

  expect(screen.getByRole('radio', { name: 'Someone has died' })).toBeVisible();
});

test('deleting a plan removes only its files', async () => {
  const documents = [PLAN_ID, secondPlan.id].map((planId) => createDocument({ planId }));
  const context = await launchApp({ plans, documents });
  for (const { localPath } of documents) writePrivateFile(context, localPath);

  await deletePlan(context, 'Plan for Mom');

  expect(context.platform.files.listPrivatePaths()).toEqual([documents[0].localPath]);
});

test('deleting a plan with no server in reach says that its link may still work', async () => {
  const documents = [PLAN_ID, secondPlan.id].map((planId) => createDocument({ planId }));
  const shareLinks = documents.map((document) => createShareLink(document));
  const context = await launchApp({ plans, documents, shareLinks });

  await deletePlan(context, 'Plan for Mom');

  expect(readRows(context, 'revokeQueue')).toMatchObject([
    { remotePath: shareLinks[1].remotePath },
  ]);
  expect(screen.getByText('1 share link may still work')).toBeVisible();
});
