import { act, screen } from '@testing-library/react-native';
import { readRows } from '@tests/support/createTestContext';
import { addDocuments } from '@tests/support/documentActions';
import {
  createDocument,
  createPdfFile,
  createPhotoFile,
  createShareLink,
} from '@tests/support/factories';
import { launchApp } from '@tests/support/launchApp';
import { fillField, openTab, pressControl, pressDialogButton } from '@tests/support/userActions';

const WILL = createDocument({ title: 'Signed copy', type: 'will', tags: ['estate'] });
const POLICY = createDocument({ title: 'Póliza', type: 'insurance', tags: ['bank'] });

async function openDocuments(rows) {
  const context = await launchApp(rows);
  await openTab('Documents');
  return context;
}

describe('list', () => {
  test('shows the title, type and tags of a document', async () => {
    await openDocuments({ documents: [WILL] });

    expect(screen.getByRole('button', { name: 'Signed copy, Will, estate' })).toBeVisible();
  });

  test('marks a document that has a live link', async () => {
    await openDocuments({ documents: [WILL], shareLinks: [createShareLink(WILL)] });

    expect(screen.getByText('Will · Shared by link')).toBeVisible();
  });

  test('loads the thumbnail and not the photo', async () => {
    const photo = createDocument({ mimeType: 'image/jpeg', thumbnailPath: 'thumbnails/1.jpg' });
    const { files } = (await launchApp({ documents: [photo] })).platform;
    jest.spyOn(files, 'getImageSource');

    await openTab('Documents');

    expect(files.getImageSource.mock.calls).toEqual([[files.getPrivateUri('thumbnails/1.jpg')]]);
  });

  test('filters by search text', async () => {
    await openDocuments({ documents: [WILL, POLICY] });

    await fillField('Search documents', 'poliza');

    expect(screen.getByText(POLICY.title)).toBeVisible();
    expect(screen.queryByText(WILL.title)).toBeNull();
  });

  test('filters by tag', async () => {
    await openDocuments({ documents: [WILL, POLICY] });

    await pressControl('estate', 'radio');

    expect(screen.getByText(WILL.title)).toBeVisible();
    expect(screen.queryByText(POLICY.title)).toBeNull();
  });

  test('offers to clear filters that match nothing', async () => {
    await openDocuments({ documents: [WILL] });
    await fillField('Search documents', 'passport');

    await pressControl('Show all documents');

    expect(screen.getByText(WILL.title)).toBeVisible();
  });
});

describe('adding', () => {
  test('opens the details of a single new file', async () => {
    const context = await openDocuments();

    await addDocuments(context, [createPdfFile({ name: 'Policy 2019/44.pdf' })]);

    expect(screen.getByRole('heading', { name: 'Policy 2019/44' })).toBeVisible();
  });

  test('opens the form for a single new photo', async () => {
    const context = await openDocuments();

    await addDocuments(context, [createPhotoFile()], 'Camera');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Photo, Jan 7, 2027');
  });

  test('clears a filter that would hide the new documents', async () => {
    const context = await openDocuments({ documents: [WILL] });
    await pressControl('estate', 'radio');

    await addDocuments(context, [createPdfFile({ name: 'Deed.pdf' }), createPdfFile()]);

    expect(screen.getByText('Deed')).toBeVisible();
  });

  test('names each refused file of a batch', async () => {
    const context = await openDocuments();

    await addDocuments(context, [
      createPdfFile({ name: 'Blank.pdf', bytes: new Uint8Array() }),
      createPdfFile({ name: 'Deed.pdf' }),
      createPhotoFile({ name: 'Torn.jpg', bytes: Uint8Array.of(1) }),
    ]);

    expect(context.platform.dialogs.getOpenDialog()).toMatchObject({
      title: '2 of 3 files could not be added',
      message: expect.stringMatching(/“Blank.pdf” is empty[^]+“Torn.jpg” could not be read/),
    });
  });

  test('shows progress until the files are stored', async () => {
    const context = await openDocuments();
    let finishCopy;
    jest
      .spyOn(context.platform.files, 'copyFile')
      .mockReturnValueOnce(new Promise((resolve) => (finishCopy = resolve)));

    await addDocuments(context, [createPdfFile(), createPdfFile()]);
    expect(screen.getByRole('progressbar', { name: 'Adding file 1 of 2' })).toBeVisible();

    await act(async () => finishCopy());
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test.each(['Camera', 'Photo library'])('offers Settings when %s is denied', async (source) => {
    const context = await openDocuments();
    await addDocuments(context, 'denied', source);

    await pressDialogButton(context, 'Open Settings');

    expect(context.platform.linking.openedUrls).toEqual(['app-settings:']);
  });

  test('keeps the photo when the picker draft cannot be deleted', async () => {
    const context = await openDocuments();
    context.platform.sqlite.run(
      "CREATE TRIGGER fail_delete BEFORE DELETE ON picker_drafts BEGIN SELECT RAISE(ABORT, 'injected'); END",
    );

    await addDocuments(context, [createPhotoFile()], 'Camera');

    expect(readRows(context, 'documents')).toHaveLength(1);
  });

  test('explains a picker failure and keeps no draft', async () => {
    const context = await openDocuments();
    jest.spyOn(context.platform.pickers, 'pickFiles').mockRejectedValue(new Error('read failed'));

    await addDocuments(context, []);

    expect(context.platform.dialogs.getOpenDialog().message).toContain('could not be read');
    expect(readRows(context, 'pickerDrafts')).toEqual([]);
  });
});
