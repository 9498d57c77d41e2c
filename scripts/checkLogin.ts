import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { parseUrl } from '@/scada/urls';

import { getLaunchOptions } from '../dev/chromium/launchOptions';
import { runLoginCheck } from '../dev/chromium/runLoginCheck';

const USAGE = 'Usage: SCADA_PASSWORD=… npm run check:login -- --url URL --username NAME [--screenshot FILE]';

function parseOptions(): Parameters<typeof runLoginCheck>[1] {
  const options = { url: { type: 'string' }, username: { type: 'string' }, screenshot: { type: 'string' } } as const;
  const { url: urlText = '', username, screenshot } = parseArgs({ options }).values;
  const url = parseUrl(urlText);
  const password = process.env.SCADA_PASSWORD;

  if (!url || !/^https?:$/.test(url.protocol))
    throw new Error(`--url must start with http:// or https://, got "${urlText}"`);
  if (url.username || url.password) throw new Error('--url must not contain credentials');
  if (username === undefined) throw new Error('--username is required');
  if (password === undefined) throw new Error('SCADA_PASSWORD is not set');
  return { url, credentials: { username: username.trim(), password }, screenshotPath: screenshot };
}

async function checkLogin(): Promise<void> {
  const options = parseOptions();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const { result, display } = await runLoginCheck(browser, options);
    console.log(`Viewer state: ${Object.values(display).filter(Boolean).join(', ')}`);
    console.log(JSON.stringify(result));
  } finally {
    await browser.close();
  }
}

checkLogin().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
