import type { PlaywrightTestConfig } from '@playwright/test';

import { METRO_PORT } from '../ports';

export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

/** Has Playwright start `npm run dev`, unless it is already running. */
export const previewServer: PlaywrightTestConfig['webServer'] = {
  command: 'npm run dev',
  url: PREVIEW_URL,
  reuseExistingServer: true,
  timeout: 180_000,
};
