import { screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { launchWithOpenDocument } from '@tests/support/documentActions';
import { createDocument, createShareLink } from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { openTab, pressControl, pressDialogButton } from '@tests/support/userActions';

test('sends a copy that is named after the title', async () => {
  const { platform } = await launchWithOpenDocument(createDocument({ title: 'Policy 2019/44' }));

  await pressControl('Send file');

  expect(platform.sharing.sharedFiles).toMatchObject([
    { fileName: 'Policy 2019-44.pdf', mimeType: 'application/pdf' },
  ]);
});

test('opens a file that is neither an image nor a PDF in the system viewer', async () => {
  const { platform } = await launchWithOpenDocument(
    createDocument({ title: 'Eulogy', localPath: 'documents/1.txt', mimeType: 'text/plain' }),
  );

  await pressControl('Open file');

  expect(platform.sharing.viewedFiles).toMatchObject([{ fileName: 'Eulogy.txt' }]);
});

test('says that the file is missing instead of offering to send it', async () => {
  await launchApp({ documents: [createDocument()] });
  await openTab('Documents');

  await pressControl(/^Death certificate,/);

  expect(screen.getByText('This file is no longer on this phone')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send file' })).toBeNull();
});

test('keeps the document when the deletion is cancelled', async () => {
  const context = await launchWithOpenDocument(createDocument());
  await pressControl('Delete document');

  await pressDialogButton(context, 'Cancel');

  expect(readRows(context, 'documents')).toHaveLength(1);
});

test('returns to the list after deleting', async () => {
  const context = await launchWithOpenDocument(createDocument());
  await pressControl('Delete document');

  await pressDialogButton(context, 'Delete');

  expect(screen.getByText('No documents yet')).toBeVisible();
});

describe('with a live link', () => {
  const document = createDocument();
  const rows = { shareLinks: [createShareLink(document)] };

  test('names the link in the delete confirmation', async () => {
    const { platform } = await launchWithOpenDocument(document, rows);

    await pressControl('Delete document');

    expect(platform.dialogs.getOpenDialog().message).toContain('its share link will be revoked');
  });

  test('says that the link may still work until the server has revoked it', async () => {
    const context = await launchWithOpenDocument(document, rows);
    await pressControl('Delete document');

    await pressDialogButton(context, 'Delete');

    expect(screen.getByText('1 share link may still work')).toBeVisible();
  });
});
