import { expect } from '@playwright/test';

import { test } from './support/previewTest';

test('a new user finds their tasks, budget, expense and receipt after a reload', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await app.fillField('Plan name', 'Plan for Dad');
  await app.pressControl('Continue');

  await app.openTab('Checklist');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await app.pressControl('Add task');
  await app.fillField('Title', 'Feed the cat');
  await app.pressControl('Save');

  await app.openTab('Expenses');
  await app.pressControl('Set budget');
  await app.fillField('Total budget', '5,000');
  await app.pressControl('Save');

  await app.pressControl('Add expense');
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.type('4,100');
  await app.pressControl('Cremation', 'radio');
  const photo = { name: 'receipt.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await app.pressControl(/^Receipt photo or PDF/);
  await app.pickFiles('Photo library', [photo]);
  await expect(page.getByRole('button', { name: 'View receipt' })).toBeVisible();
  await app.pressControl('Save');
  await expect(page.getByRole('button', { name: /Has a receipt$/ })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Plan for Dad' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Budget, $4,100 of $5,000, 82%, Approaching budget' }),
  ).toBeVisible();
  await app.openTab('Checklist');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: 'Feed the cat' })).toBeVisible();
  await app.openTab('Expenses');
  await app.pressControl(/^Cremation, \$4,100\.00/);
  await app.pressControl('View receipt');
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await expect(page.locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    page.viewportSize().width,
  );
});
