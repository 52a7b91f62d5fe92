import { screen } from '@testing-library/react-native';
import { createTask } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { readSharedText } from '@tests/support/sharedExports';
import { fillField, getLabels, pressControl, pressDialogButton } from '@tests/support/userActions';

let context;

beforeEach(async () => {
  context = await launchApp({ tasks: [createTask({ title: 'Call the florist' })] });
  await pressControl('Wishes and key facts');
  await fillField('Music', 'Moon River');
  await pressControl('Print plan');
});

test('shares a PDF of only the chosen sections', async () => {
  await pressControl('Checklist', 'checkbox');

  await pressControl('Print or send PDF');

  expect(readSharedText(context)).toContain('Moon River');
  expect(readSharedText(context)).not.toContain('Call the florist');
});

test('needs at least one section', async () => {
  for (const label of getLabels('checkbox')) await pressControl(label, 'checkbox');

  expect(screen.getByText('Choose at least one part.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Print or send PDF' })).toBeDisabled();
});

test('can print again after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(context.platform.printing, 'renderPdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Print or send PDF');
  await pressDialogButton(context, 'OK');

  await pressControl('Print or send PDF');

  expect(context.platform.sharing.sharedFiles).toMatchObject([
    { fileName: 'Plan for Dad 2027-01-07.pdf', mimeType: 'application/pdf' },
  ]);
});
