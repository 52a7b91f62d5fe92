import { expect } from '@playwright/test';

import { addPdfDocument, PDF_FILE, test } from './support/shareLinkTest';

test('a link opens the PDF in a second page until it is revoked', async ({
  app,
  page,
  context,
  shareServer,
}) => {
  await app.openPreview({ shareApiUrl: shareServer.url });
  await app.pressControl('Continue');
  await addPdfDocument(app);

  await app.pressControl('Create link');
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  const recipientPage = await context.newPage();
  const response = await recipientPage.goto(url);

  expect(response.status()).toBe(200);
  expect(response.headers()['content-type']).toBe('application/pdf');
  // Chromium replaces the body of a PDF navigation with its viewer's page.
  expect(await (await recipientPage.request.get(url)).body()).toEqual(PDF_FILE.buffer);

  await page.bringToFront();
  await app.pressControl('Revoke link');
  await app.pressDialogButton('Revoke');
  await expect(page.getByText('Link revoked')).toBeVisible();

  expect((await recipientPage.goto(url)).status()).toBe(404);
});
