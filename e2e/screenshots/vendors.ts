import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('vendor list and form', async ({ app }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Vendors');
  await app.saveScreenshot('vendors');
  await app.press('Add vendor');
  await app.saveScreenshot('vendor-new');
});

test('first quote', async ({ app }) => {
  await app.open({ sample: 'empty' });
  await app.openTab('Vendors');
  await app.press(/^Compare/);
  await app.saveScreenshot('quote-comparison-empty');
  await app.fillField('Type the funeral home’s name', 'Oak Hill Chapel');
  await app.press('Add “Oak Hill Chapel”');
  await app.saveScreenshot('quote-kind');
});

test('vendor detail and quote form', async ({ app }) => {
  test.skip(SCREENSHOT_SAMPLE === 'empty', 'the empty sample has no vendor');
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Vendors');
  await app.press(/^Oak Hill Chapel/);
  await app.saveScreenshot('vendor');
  await app.press(/^Cremation with service/);
  await app.saveScreenshot('quote');
  await app.press('Add another charge');
  await app.press('Included', 'checkbox');
  await app.fillField('Notes', 'Spoke to Dana');
  await app.saveScreenshot('quote-custom-line');
});

test('quote comparison', async ({ app }) => {
  test.skip(SCREENSHOT_SAMPLE === 'empty', 'the empty sample has no quote');
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Vendors');
  await app.press(/^Compare/);
  await app.saveScreenshot('quote-comparison');
  await app.press('Direct cremation', 'radio');
  await app.saveScreenshot('quote-comparison-package');
  await app.press('Choose a quote');
  await app.press(/^Riverside/, 'radio');
  await app.saveScreenshot('quote-choice');
});
