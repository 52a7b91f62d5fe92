import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('backup and restore', async ({ app, page }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.pressControl('Settings');
  await app.pressControl(/^Back up this plan,/);
  await app.saveScreenshot('backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl('Back up this plan'),
  ]);
  await app.saveScreenshot('backup-confirmation');
  await app.pressControl('Yes, it is saved');
  await page.getByText('This plan is backed up').waitFor({ state: 'detached' });

  await app.pressControl('Restore from a backup');
  await app.saveScreenshot('restore');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressControl('Choose a backup'),
  ]);
  await app.saveScreenshot('restore-progress');
  await fileChooser.setFiles(await download.path());
  await page.getByText('The plan is restored').waitFor();
  await app.saveScreenshot('restore-finished');

  await app.pressControl('Settings');
  await app.pressControl('Erase all data');
  await page.getByText('The plan is restored').waitFor({ state: 'detached' });
  await app.saveScreenshot('erase-several-plans');
});
