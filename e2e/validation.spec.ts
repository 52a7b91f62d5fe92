import { expect } from '@playwright/test';

import { test } from './support/previewTest';

test.use({ viewport: { width: 320, height: 568 } });

test('Save brings an error into view from the end of a form', async ({ app, page }) => {
  await app.openPreview({ sample: 'empty' });
  await app.openTab('Expenses');
  await app.pressControl('Add expense');
  await app.fillField('Amount', '300');
  await app.fillField('Note', 'Invoice 12');
  await expect(page.getByRole('radiogroup', { name: 'Category' })).not.toBeInViewport();

  await app.pressControl('Save');

  await expect(page.getByText('Choose a category.')).toBeInViewport({ ratio: 1 });
});
