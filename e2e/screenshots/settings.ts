import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('settings, plan details and people', async ({ app }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.press('Settings');
  await app.saveScreenshot('settings');
  await app.press('Plan details');
  await app.saveScreenshot('plan-details');
  await app.press('Close');
  await app.press('People');
  await app.saveScreenshot('people');
});

test('plans', async ({ app }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.press('Settings');
  await app.press('Plans');
  await app.press('New plan');
  await app.press('I’m planning ahead', 'radio');
  await app.saveScreenshot('plan-new');
  await app.press('Save');
  await app.saveScreenshot('dashboard-planning-ahead');
  await app.press('Settings');
  await app.press('A death has occurred');
  await app.saveScreenshot('record-death');
  await app.press('Close');
  await app.press('Plans');
  await app.saveScreenshot('plans');
  await app.press('Options for My plan');
  await app.press('Rename');
  await app.saveScreenshot('plan-rename');
});

test('dashboard prompts and the questions', async ({ app }) => {
  await app.open();
  await app.press(/^Date of death/);
  await app.fillField('Date of death', '2026-12-01');
  await app.pressDialogButton('Done');
  await app.press('Continue');
  await app.saveScreenshot('dashboard-funeral-held');
  await app.press('Not yet');
  await app.press('Answer questions');
  await app.press(/^Cremation,/, 'radio');
  await app.saveScreenshot('questions');
});
