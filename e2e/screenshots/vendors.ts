import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('vendor list and form', async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Vendors');
  await app.saveScreenshot('vendors');
  await app.pressControl('Add vendor');
  await app.saveScreenshot('vendor-new');
});

test('first quote', async ({ app }) => {
  await app.openPreview({ sample: 'empty' });
  await app.openTab('Vendors');
  await app.pressControl(/^Compare/);
  await app.saveScreenshot('quote-comparison-empty');
  await app.fillField('Type the funeral home’s name', 'Oak Hill Chapel');
  await app.pressControl('Add “Oak Hill Chapel”');
  await app.saveScreenshot('quote-kind');
});

test('vendor detail and quote form', async ({ app }) => {
  test.skip(SCREENSHOT_SAMPLE === 'empty', 'the empty sample has no vendor');
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Vendors');
  await app.pressControl(/^Oak Hill Chapel/);
  await app.saveScreenshot('vendor');
  await app.pressControl(/^Cremation with service/);
  await app.saveScreenshot('quote');
  await app.pressControl('Add another charge');
  await app.pressControl(/^Price of charge \d+, Included$/, 'checkbox');
  await app.fillField('Notes', 'Spoke to Dana');
  await app.saveScreenshot('quote-custom-line');
});

test('quote comparison', async ({ app }) => {
  test.skip(SCREENSHOT_SAMPLE === 'empty', 'the empty sample has no quote');
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Vendors');
  await app.pressControl(/^Compare/);
  await app.saveScreenshot('quote-comparison');
  await app.pressControl('Direct cremation', 'radio');
  await app.saveScreenshot('quote-comparison-package');
  await app.pressControl('Choose a quote');
  await app.pressControl(/^Riverside/, 'radio');
  await app.saveScreenshot('quote-choice');
  await app.pressControl(/^Oak Hill/, 'radio');
  await app.pressControl(/is part of this bill$/, 'radio');
  await app.saveScreenshot('quote-choice-deposit');
});

test('three to five quotes', async ({ app }) => {
  await app.openPreview({ sample: 'typical' });
  await app.openTab('Vendors');
  await app.pressControl(/^Compare/);
  for (const [index, name] of [
    'Lakeview Mortuary',
    'Maple & Sons',
    'Willow Funeral Home',
  ].entries()) {
    await app.fillField('Type the funeral home’s name', name);
    await app.pressControl(`Add “${name}”`);
    await app.fillField('Basic services fee', String(1495 + index * 200));
    await app.fillField('Crematory fee', '425');
    await app.pressControl('Save');
    await app.pressControl('Cremation with service', 'radio');
    await app.saveScreenshot(`quote-comparison-${index + 3}`);
  }
});
