import { SCREENSHOT_SAMPLE, test } from '../support/previewTest';

test.beforeEach(async ({ app }) => {
  await app.openPreview({ sample: SCREENSHOT_SAMPLE });
  await app.openTab('Expenses');
});

test('expenses and budget', async ({ app }) => {
  await app.saveScreenshot('expenses');
  await app.pressControl(/^(Edit|Set) budget$/);
  await app.saveScreenshot('budget');
});

test('new expense with a deposit and a receipt', async ({ app, page }) => {
  await app.pressControl('Add expense');
  await app.fillField('Amount', SCREENSHOT_SAMPLE === 'crowded' ? '9,999,999.99' : '300.00');
  await app.pressControl('Flowers', 'radio');
  await app.saveScreenshot('expense-new');

  const photo = { name: 'receipt.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await app.pressControl('Deposit or split payment');
  await app.fillField('Payment 1', '100');
  await app.pressControl(/^Receipt photo or PDF/);
  await app.pickFiles('Photo library', [photo]);
  await page.getByRole('button', { name: 'View receipt' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('expense-deposit');
});

test('unpaid expense marked as paid', async ({ app }) => {
  test.skip(SCREENSHOT_SAMPLE === 'empty', 'the empty sample has no expense');
  await app.pressControl(/Elm Street Deli/);
  await app.pressControl('Paid', 'switch');
  await app.saveScreenshot('expense-paid-later');
});

test('who paid and repayment', async ({ app }) => {
  await app.pressControl('Expense options');
  await app.pressControl('Who paid');
  await app.saveScreenshot('who-paid');
  if (SCREENSHOT_SAMPLE === 'empty') return;

  await app.pressControl(/^Record a repayment to Maria/);
  await app.saveScreenshot('repayment');
});
