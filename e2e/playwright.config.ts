import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 60_000,
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: { width: 390, height: 844 },
  },
});
