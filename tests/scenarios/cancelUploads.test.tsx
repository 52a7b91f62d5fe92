import { createPlan } from '@tests/support/factories';
import { waitUntil } from '@tests/support/launchApp';
import { openSetting, pressRowAction } from '@tests/support/planActions';
import { launchAtDocument, submitErase } from '@tests/support/shareLinkActions';
import { createShareContext } from '@tests/support/shareLinkContext';
import { openTab, pressControl, pressDialogButton } from '@tests/support/userActions';

let context;
let uploadSignal;

beforeEach(async () => {
  context = await createShareContext({
    plans: [createPlan(), createPlan({ id: 'plan-2', name: 'Plan for Mom' })],
  });
  const uploadFile = jest
    .spyOn(context.platform.http, 'uploadFile')
    .mockReturnValue(new Promise(() => undefined));
  await launchAtDocument(context);
  await pressControl('Create link');
  await waitUntil(() => expect(uploadFile).toHaveBeenCalled());
  uploadSignal = uploadFile.mock.lastCall[0].signal;
});

async function returnHome() {
  await pressControl('Back');
  await openTab('Home');
}

test('deleting a document cancels its upload', async () => {
  await pressControl('Delete document');

  await pressDialogButton(context, 'Delete');

  expect(uploadSignal.aborted).toBe(true);
});

test.each([
  ['Plan for Dad', true],
  ['Plan for Mom', false],
])('deleting "%s" cancels an upload of the first plan: %s', async (planName, isAborted) => {
  await returnHome();
  await openSetting('Plans');
  await pressRowAction(planName, 'Delete plan');

  await pressDialogButton(context, 'Delete plan');

  expect(uploadSignal.aborted).toBe(isAborted);
});

test('erasing all data cancels an upload', async () => {
  await returnHome();
  await openSetting('Erase all data');

  await submitErase();

  expect(uploadSignal.aborted).toBe(true);
});
