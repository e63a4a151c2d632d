import { defineConfig } from '@playwright/test';
import which from 'which';

import { BROWSER_ARGUMENTS } from './support/browser-arguments';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: 'output',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: BROWSER_ARGUMENTS,
    },
    actionTimeout: 20_000,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 1280, height: 860 },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '{portal,journeys}/**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/**/*.spec.ts' },
  ],
});
