import { SCREENSHOT_SAMPLE } from '../support/previewTest';
import { addPdfDocument, test } from '../support/shareLinkTest';

test.beforeEach(async ({ app, shareServer }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE, shareApiUrl: shareServer.url });
  await addPdfDocument(app);
});

test('share link section', async ({ app, page, context, shareServer }) => {
  async function saveSection(name) {
    await page.getByRole('button', { name: 'Delete document' }).scrollIntoViewIfNeeded();
    await app.saveScreenshot(name);
  }

  Object.assign(shareServer.switches, { delayMs: 2000, refusalStatus: 500 });
  await app.press('Create link');
  await saveSection('link-uploading');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveSection('link-failed');
  Object.assign(shareServer.switches, { delayMs: 0, refusalStatus: null });
  await app.press('Retry');
  await page.getByText('Link copied').waitFor();
  await saveSection('link-active');
  await context.setOffline(true);
  await app.press('Revoke link');
  await app.pressDialogButton('Revoke');
  await saveSection('link-waiting');
});

test('share links, privacy and erasing', async ({ app, page, context }) => {
  await app.press('Create link');
  await page.getByText('Link copied').waitFor();
  await app.press('Back');
  await app.openTab('Home');
  await app.press('Settings');
  await app.press(/^Share links/);
  await page.getByText('Link copied').waitFor({ state: 'hidden' });
  await app.saveScreenshot('share-links');
  await app.press('Back');
  await app.press('Privacy');
  await app.saveScreenshot('privacy');
  await app.press('Back');
  await app.press('Erase all data');
  await app.saveScreenshot('erase');
  await context.setOffline(true);
  await app.fillField('Type ERASE', 'ERASE');
  await app.press('Erase everything');
  await app.saveScreenshot('erase-done');
});
