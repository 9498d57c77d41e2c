import { defineConfig } from '@playwright/test';

import { PREVIEW_URL, previewServer } from '../../dev/chromium/previewServer';
import baseConfig from '../../playwright.config';

// The first test also waits for Metro to bundle the app.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/e2e',
  timeout: 300_000,
  workers: 1,
  webServer: previewServer,
  use: {
    ...baseConfig.use,
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
  },
});
