import { once } from 'node:events';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';
import express from 'express';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const SCREENSHOT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(REPOSITORY_ROOT, 'screenshots');
const FONT_SCALE = process.env.SCREENSHOT_FONT_SCALE ?? '1';

function createAppDriver(page, previewUrl, colorScheme) {
  async function pressControl(name, role = 'button') {
    await page.getByRole(role, { name, exact: true }).last().click();
  }

  return {
    pressControl,
    /** `query` holds the preview's query parameters, such as `{ sample: 'typical' }`. */
    openPreview: (query = {}) =>
      page.goto(`${previewUrl}/?${new URLSearchParams({ fontScale: FONT_SCALE, ...query })}`),
    openTab: (name) => pressControl(name, 'tab'),
    fillField: (name, text) => page.getByLabel(name, { exact: true }).last().fill(text),
    pressDialogButton: (name) =>
      page.getByRole('alertdialog').getByRole('button', { name }).click(),
    /** Presses the button that opens a picker, and picks `{ name, mimeType, buffer }` files. */
    async pickFiles(buttonName, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControl(buttonName),
      ]);
      await fileChooser.setFiles(files);
    },
    async saveScreenshot(name) {
      // Lists render their rows in batches, and images decode after they mount.
      await page.waitForTimeout(400);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`),
      });
      await expect(page.getByText('Something went wrong')).toBeHidden();
      await expect(
        page.getByLabel('988 crisis line').filter({ visible: true }).last(),
      ).toBeInViewport({ ratio: 1 });
    },
  };
}

/** The sample plan that the screenshots show. */
export const SCREENSHOT_SAMPLE = process.env.SCREENSHOT_SAMPLE ?? 'typical';

/** Adds the `app` fixture, which drives dist/preview and fails the test on an uncaught error. */
export const test = baseTest.extend({
  app: async ({ page, colorScheme }, provideFixture) => {
    const server = express()
      .use(express.static(path.join(REPOSITORY_ROOT, 'dist/preview')))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provideFixture(
      createAppDriver(page, `http://127.0.0.1:${server.address().port}`, colorScheme),
    );

    server.close();
    expect(pageErrors).toEqual([]);
  },
});
