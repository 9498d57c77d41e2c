import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../../dev/chromium/launchOptions';
import { PREVIEW_URL, previewServer } from '../../dev/chromium/previewServer';

// Every script runs on the phone, except those tagged @tablet. Those tagged @main run on every device.
export default defineConfig({
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 180_000,
  fullyParallel: true,
  reporter: 'line',
  webServer: previewServer,
  use: {
    baseURL: PREVIEW_URL,
    // The emulated scale factor does not reach the frame of the SCADA page.
    launchOptions: { ...getLaunchOptions(), args: ['--force-device-scale-factor=2'] },
    actionTimeout: 45_000,
    locale: 'en-GB',
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'phone', grepInvert: /@tablet/, use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
    {
      name: 'small-phone-german',
      grep: /@main/,
      use: { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2, locale: 'de-DE' },
    },
    { name: 'tablet-portrait', grep: /@main|@tablet/, use: { viewport: { width: 820, height: 1180 } } },
    { name: 'tablet-landscape', grep: /@main|@tablet/, use: { viewport: { width: 1180, height: 820 } } },
  ],
});
