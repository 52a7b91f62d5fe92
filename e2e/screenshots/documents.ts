import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test.beforeEach(async ({ app }) => {
  // The address only makes the link section appear. No request is sent.
  await app.openPreview({ sample: SCREENSHOT_SAMPLE, shareApiUrl: 'https://share.example' });
  await app.openTab('Documents');
});

test('documents', async ({ app }) => {
  await app.saveScreenshot('documents');
  await app.pressControl('Add document');
  await app.saveScreenshot('documents-add');
});

test.describe(() => {
  test.skip(SCREENSHOT_SAMPLE === 'empty', 'the empty sample has no documents');

  test('image document and viewer', async ({ app }) => {
    await app.pressControl(/^Certified copy/);
    await app.saveScreenshot('document-image');
    await app.pressControl('View full screen');
    await app.saveScreenshot('file-viewer');
  });

  test('PDF document and form', async ({ app }) => {
    await app.pressControl(/^Dad’s will/);
    await app.saveScreenshot('document-pdf');
    await app.pressControl('Edit details');
    await app.saveScreenshot('document-edit');
  });
});
