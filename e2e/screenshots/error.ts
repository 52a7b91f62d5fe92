import { test } from '../support/previewTest';

test('error screen', async ({ app, page }) => {
  await app.openPreview({ databaseError: '' });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await app.saveScreenshot('error');
});
