import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('documents', async ({ app }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Documents');
  await app.saveScreenshot('documents');
  await app.press('Add document');
  await app.saveScreenshot('documents-add');
});

test('document details, form and viewer', async ({ app }) => {
  test.skip(SCREENSHOT_SAMPLE === 'empty', 'the empty sample has no documents');
  // The address only makes the link section appear. No request is sent.
  await app.open({ sample: SCREENSHOT_SAMPLE, shareApiUrl: 'https://share.example' });
  await app.openTab('Documents');
  await app.press(/^Certified copy/);
  await app.saveScreenshot('document-image');
  await app.press('View full screen');
  await app.saveScreenshot('file-viewer');
  await app.press('Back');
  await app.press('Back');
  await app.press(/^Dad’s will/);
  await app.saveScreenshot('document-pdf');
  await app.press('Edit details');
  await app.saveScreenshot('document-edit');
});
