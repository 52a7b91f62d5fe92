import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test('resources and an article', async ({ app, page }) => {
  await app.open({ sample: SCREENSHOT_SAMPLE });
  await app.press(/^Resources/);
  await app.saveScreenshot('resources');
  await app.fillField('Search articles', 'social security');
  await app.saveScreenshot('resources-search');
  await app.press(/^Social Security/);
  await app.saveScreenshot('article');
  await page.getByText(/^Written on/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('article-end');
});
