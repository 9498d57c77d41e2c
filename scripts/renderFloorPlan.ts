// Renders dev/fixtures/floorPlan.svg to a PNG inside a JSON module, which loads on a phone, in a browser and in Jest.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../dev/chromium/launchOptions';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../dev/fixtures');
const FONT_PATH = require.resolve('@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf');
const IMAGE_SIZE = { width: 1800, height: 2400 };

async function renderFloorPlan(): Promise<void> {
  const svg = readFileSync(path.join(FIXTURE_DIRECTORY, 'floorPlan.svg'), 'utf8');
  const fontUri = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  const css = `body { margin: 0 } @font-face { font-family: 'IBM Plex Sans'; src: url(${fontUri}) }`;

  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: IMAGE_SIZE });
  await page.setContent(`<style>${css}</style>${svg}`);
  const png = await page.screenshot();
  await browser.close();

  const json = JSON.stringify({ ...IMAGE_SIZE, base64: png.toString('base64') }, null, 2);
  writeFileSync(path.join(FIXTURE_DIRECTORY, 'floorPlan.json'), `${json}\n`);
}

void renderFloorPlan();
