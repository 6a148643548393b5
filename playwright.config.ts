import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/browser/support/chromium';

export default defineConfig({
  expect: { timeout: 15_000, toPass: { timeout: 30_000 } },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: './test/browser/support/globalSetup.ts',
  reporter: 'list',
  // On a shared CI machine a software-rendered map can miss a timeout. A retried test is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  use: {
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
  },
});
