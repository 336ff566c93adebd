import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  outputDir: '../../test-results',
  globalSetup: './support/global-setup.ts',
  reporter: 'list',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 844, height: 390 },
    permissions: ['camera'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
