import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { addPdfDocument, test } from './support/shareLinkTest';

test.use({ viewport: { width: 320, height: 568 } });

test('a family goes from the first night to the statement on the smallest phone', async ({
  app,
  page,
  shareServer,
}) => {
  await test.step('the first night', async () => {
    await app.open({ shareApiUrl: shareServer.url });
    await app.press('Continue');
    await expect(page.getByRole('button', { name: /^Next step/ })).toBeInViewport({ ratio: 1 });
    await app.press(/^Next step/);
    await expect(page.getByRole('button', { name: 'Call 911' })).toBeInViewport({ ratio: 1 });
    await app.press('Mark done');
  });

  await test.step('choosing a funeral home', async () => {
    await app.openTab('Vendors');
    await app.press(/^Compare/);
    await app.fillField('Type the funeral home’s name', 'Oak Hill');
    await page.keyboard.press('Enter');
    await app.press(/^Cremation with service/);
    await app.fillField('Basic services fee', '1200');
    await app.press('Save');
    await app.press('Choose this quote');
    await app.press('Add to expenses');
    await app.press('Back');
  });

  await test.step('a sister pays for the flowers', async () => {
    await app.openTab('Expenses');
    await app.press('Add expense');
    await app.press('Flowers', 'radio');
    await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
    await page.keyboard.type('300');
    await app.press(/^Paid by/);
    await expect(page.getByLabel('Type a name')).toBeVisible();
    await app.fillField('Type a name', 'Maria');
    await page.keyboard.press('Enter');
    await app.press('Save');
  });

  await test.step('sharing the death certificate', async () => {
    await addPdfDocument(app);
    await app.press('Create link');
    await expect(page.getByText('Link copied')).toBeVisible();
    await app.press('Back');
  });

  await test.step('the statement for the executor', async () => {
    await app.openTab('Expenses');
    await app.press('Expense options');
    await app.press('Export statement');
    await app.press('Spreadsheet (CSV)', 'radio');
    const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export CSV')]);

    const statement = await readFile(await download.path(), 'utf8');
    expect(statement).toMatch(/Oak Hill.*1200\.00/);
    expect(statement).toContain('Maria');
  });
});
