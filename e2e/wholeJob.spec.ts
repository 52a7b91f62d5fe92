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
    await app.openPreview({ shareApiUrl: shareServer.url });
    await app.pressControl('Continue');
    await expect(page.getByRole('button', { name: /^Next step/ })).toBeInViewport({ ratio: 1 });
    await app.pressControl(/^Next step/);
    await expect(page.getByRole('button', { name: 'Call 911' })).toBeInViewport({ ratio: 1 });
    await app.pressControl('Mark done');
  });

  await test.step('choosing a funeral home', async () => {
    await app.openTab('Vendors');
    await app.pressControl(/^Compare/);
    await app.fillField('Type the funeral home’s name', 'Oak Hill');
    await page.keyboard.press('Enter');
    await app.pressControl(/^Cremation with service/);
    await app.fillField('Basic services fee', '1200');
    await app.pressControl('Save');
    await app.pressControl('Choose this quote');
    await app.pressControl('Add to expenses');
    await app.pressControl('Back');
  });

  await test.step('a sister pays for the flowers', async () => {
    await app.openTab('Expenses');
    await app.pressControl('Add expense');
    await app.pressControl('Flowers', 'radio');
    await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
    await page.keyboard.type('300');
    await app.pressControl(/^Paid by/);
    await expect(page.getByLabel('Type a name')).toBeVisible();
    await app.fillField('Type a name', 'Maria');
    await page.keyboard.press('Enter');
    await app.pressControl('Save');
  });

  await test.step('sharing the death certificate', async () => {
    await addPdfDocument(app);
    await app.pressControl('Create link');
    await expect(page.getByText('Link copied')).toBeVisible();
    await app.pressControl('Back');
  });

  await test.step('the statement for the executor', async () => {
    await app.openTab('Expenses');
    await app.pressControl('Expense options');
    await app.pressControl('Export statement');
    await app.pressControl('Spreadsheet (CSV)', 'radio');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.pressControl('Export CSV'),
    ]);

    const statement = await readFile(await download.path(), 'utf8');
    expect(statement).toMatch(/Oak Hill.*1200\.00/);
    expect(statement).toContain('Maria');
  });
});
