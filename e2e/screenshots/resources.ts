import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('resources and an article', async ({ app, page }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.pressControl(/^Resources/);
  await app.saveScreenshot('resources');
  await app.fillField('Search articles', 'social security');
  await app.saveScreenshot('resources-search');
  await app.pressControl(/^Social Security/);
  await app.saveScreenshot('article');
  await page.getByText(/^Written on/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('article-end');
});
