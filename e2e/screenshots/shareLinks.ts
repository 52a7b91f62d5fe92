import { SCREENSHOT_SAMPLE } from '../support/previewTest';
import { addPdfDocument, test } from '../support/shareLinkTest';

test.beforeEach(async ({ app, shareServer }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE, shareApiUrl: shareServer.url });
  await addPdfDocument(app);
});

test('share link section', async ({ app, page, context, shareServer }) => {
  async function saveSection(name) {
    await page.getByRole('button', { name: 'Delete document' }).scrollIntoViewIfNeeded();
    await app.saveScreenshot(name);
  }

  Object.assign(shareServer.switches, { delayMs: 2000, refusalStatus: 500 });
  await app.pressControl('Create link');
  await saveSection('link-uploading');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveSection('link-failed');
  Object.assign(shareServer.switches, { delayMs: 0, refusalStatus: null });
  await app.pressControl('Retry');
  await page.getByText('Link copied').waitFor();
  await saveSection('link-active');
  await context.setOffline(true);
  await app.pressControl('Revoke link');
  await app.pressDialogButton('Revoke');
  await saveSection('link-waiting');
});

test('share links, privacy and erasing', async ({ app, page, context }) => {
  await app.pressControl('Create link');
  await page.getByText('Link copied').waitFor();
  await app.pressControl('Back');
  await app.openTab('Home');
  await app.pressControl('Settings');
  await app.pressControl(/^Share links/);
  await page.getByText('Link copied').waitFor({ state: 'hidden' });
  await app.saveScreenshot('share-links');
  await app.pressControl('Back');
  await app.pressControl('Privacy');
  await app.saveScreenshot('privacy');
  await app.pressControl('Back');
  await app.pressControl('Erase all data');
  await app.saveScreenshot('erase');
  await context.setOffline(true);
  await app.fillField('Type ERASE', 'ERASE');
  await app.pressControl('Erase everything');
  await app.saveScreenshot('erase-done');
});
