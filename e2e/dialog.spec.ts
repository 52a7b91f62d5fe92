import { expect } from '@playwright/test';

import { test } from './support/previewTest';

test.use({ colorScheme: 'dark' });

test('a dialog has the text color of the dark theme', async ({ app, page }) => {
  await app.openPreview();
  const expectedColor = await page
    .getByRole('heading')
    .evaluate((heading) => getComputedStyle(heading).color);

  await app.pressControl(/^Date of death/);

  await expect(page.getByRole('alertdialog')).toHaveCSS('color', expectedColor);
});
