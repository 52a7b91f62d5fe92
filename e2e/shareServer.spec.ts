import { expect, test } from '@playwright/test';

import { createShare, deleteShare } from '../server/tests/support/shareRequests';
import { startTestServer } from '../server/tests/support/startTestServer';
import { runCleanups } from '../server/tests/support/testResources';

const BLUE_PAGE_HTML = '<body style="background: #0000ff"></body>';

test.use({ viewport: { width: 1000, height: 800 } });

let server;

test.beforeEach(async () => {
  server = await startTestServer();
});
test.afterEach(() => runCleanups());

async function captureCenterPixel(page) {
  const png = await page.screenshot({ clip: { x: 500, y: 400, width: 1, height: 1 } });
  return png.toString('base64');
}

for (const [mimeType, renderFile] of [
  ['application/pdf', (page) => page.pdf({ printBackground: true })],
  ['image/png', (page) => page.screenshot()],
]) {
  test(`displays a shared ${mimeType} file`, async ({ context, page }) => {
    await page.setContent(BLUE_PAGE_HTML);
    const bluePixel = await captureCenterPixel(page);
    const { url } = await createShare(server.url, { content: await renderFile(page), mimeType });

    const recipientPage = await context.newPage();
    await recipientPage.goto(url);

    await expect.poll(() => captureCenterPixel(recipientPage), { timeout: 20_000 }).toBe(bluePixel);
  });
}

test('downloads a shared HTML file instead of displaying it', async ({ page }) => {
  const { url } = await createShare(server.url, { content: BLUE_PAGE_HTML, mimeType: 'text/html' });
  await page.setContent(`<a href="${url}">Open</a>`);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Open' }).click();

  expect((await download).suggestedFilename()).toBe('document.html');
  expect(await (await download).failure()).toBeNull();
});

test('tells the recipient of a revoked link to ask for a new one', async ({ page }) => {
  const { url, remotePath } = await createShare(server.url);
  await deleteShare(server.url, remotePath);

  await page.goto(url);

  await expect(page.getByText('ask the sender for a new link')).toBeVisible();
});
