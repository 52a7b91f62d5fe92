import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('settings, plan details and people', async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.pressControl('Settings');
  await app.saveScreenshot('settings');
  await app.pressControl('Plan details');
  await app.saveScreenshot('plan-details');
  await app.pressControl('Close');
  await app.pressControl('People');
  await app.saveScreenshot('people');
});

test('plans', async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.pressControl('Settings');
  await app.pressControl('Plans');
  await app.pressControl('New plan');
  await app.pressControl('I’m planning ahead', 'radio');
  await app.saveScreenshot('plan-new');
  await app.pressControl('Save');
  await app.saveScreenshot('dashboard-planning-ahead');
  await app.pressControl('Settings');
  await app.pressControl('A death has occurred');
  await app.saveScreenshot('record-death');
  await app.pressControl('Close');
  await app.pressControl('Plans');
  await app.saveScreenshot('plans');
  await app.pressControl('Options for My plan');
  await app.pressControl('Rename');
  await app.saveScreenshot('plan-rename');
});

test('dashboard prompts and the questions', async ({ app }) => {
  await app.openPreview();
  await app.pressControl(/^Date of death/);
  await app.fillField('Date of death', '2026-12-01');
  await app.pressDialogButton('Done');
  await app.pressControl('Continue');
  await app.saveScreenshot('dashboard-funeral-held');
  await app.pressControl('Not yet');
  await app.pressControl('Answer questions');
  await app.pressControl(/^Cremation,/, 'radio');
  await app.saveScreenshot('questions');
});
