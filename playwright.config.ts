import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/chromium/launchOptions';

export default defineConfig({
  testDir: 'test/chromium',
  outputDir: 'test-results/chromium',
  timeout: 90_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'line',
  use: { launchOptions: getLaunchOptions() },
});
