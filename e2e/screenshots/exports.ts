import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('wishes and Print plan', async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.pressControl('Wishes and key facts');
  await app.pressControl('Cremation', 'radio');
  await app.saveScreenshot('wishes');
  await app.fillField(
    'Faith and customs',
    'No black clothes. He wanted everyone to bring a story.',
  );
  await app.saveScreenshot('wishes-service');
  await app.pressControl('Print plan');
  await app.saveScreenshot('plan-print');
});

test('statement', async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Expenses');
  await app.pressControl('Expense options');
  await app.pressControl('Export statement');
  await app.saveScreenshot('statement');
});
