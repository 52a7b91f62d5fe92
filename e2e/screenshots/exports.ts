import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('wishes and Print plan', async ({ app }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.press('Wishes and key facts');
  await app.press('Cremation', 'radio');
  await app.saveScreenshot('wishes');
  await app.fillField(
    'Faith and customs',
    'No black clothes. He wanted everyone to bring a story.',
  );
  await app.saveScreenshot('wishes-service');
  await app.press('Print plan');
  await app.saveScreenshot('plan-print');
});

test('statement', async ({ app }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Expenses');
  await app.press('Expense options');
  await app.press('Export statement');
  await app.saveScreenshot('statement');
});
