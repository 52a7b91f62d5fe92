import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  // The narrowest phone, with room for what would be below the fold.
  tall: { width: 320, height: 2000 },
};

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/*.ts',
  fullyParallel: true,
  use: {
    viewport: VIEWPORTS[process.env.SCREENSHOT_DEVICE ?? 'phone'],
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
  ],
});
