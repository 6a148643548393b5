import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/browser/support/chromium';

const MAX_WORKER_COUNT = 4;
// Most pages live for seconds, too briefly to repay V8's optimizing compilers.
const V8_FLAGS = '--js-flags=--no-opt --no-maglev';

const { args, executablePath } = getChromiumLaunchOptions();

export default defineConfig({
  expect: { timeout: 15_000, toPass: { timeout: 30_000 } },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  globalSetup: './test/browser/support/globalSetup.ts',
  reporter: 'list',
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  use: {
    actionTimeout: 15_000,
    launchOptions: { args: [...args, V8_FLAGS], executablePath },
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
  },
  // The default, half of the cores, would leave one of two idle.
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
});
