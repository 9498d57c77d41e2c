import path from 'node:path';

import { test as previewTest } from '../../dev/chromium/previewTest';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const RENDER_DELAY_MS = 300;

type CaptureScreenshot = (name: string) => Promise<void>;

/** `captureScreenshot` writes screenshots/<project>/<name>.dark.png and <name>.light.png. */
export const test = previewTest.extend<{ captureScreenshot: CaptureScreenshot }>({
  captureScreenshot: ({ page }, provideFixture, { project }) =>
    provideFixture(async (name) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.${colorScheme}.png`),
          style:
            '[aria-label="Open dev panel"], [aria-label="Station displays"], .__expo_fast_refresh { display: none !important; }',
        });
      }
    }),
});
