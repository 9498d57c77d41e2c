import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../dev/chromium/launchOptions';
import { palettes } from '../src/constants/palettes';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const IMAGE_SIZE = 1024;
/** Android can mask everything outside a circle of 61% of an adaptive icon's width. */
const SAFE_ZONE_SCALE = 0.62;

const { light, dark } = palettes;

const IMAGES = [
  { fileName: 'icon.png', color: light.onAccent, background: light.accent },
  { fileName: 'adaptive-icon.png', color: light.onAccent, scale: SAFE_ZONE_SCALE },
  { fileName: 'monochrome-icon.png', color: light.text, scale: SAFE_ZONE_SCALE },
  { fileName: 'splash-light.png', color: light.accent },
  { fileName: 'splash-dark.png', color: dark.accent },
];

/** Renders assets/mark.svg into the PNG files that app.config.ts names. */
async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

  for (const { fileName, color, background = 'transparent', scale = 1 } of IMAGES) {
    const css = `body { margin: 0; background: ${background} } svg { display: block; color: ${color}; scale: ${scale} }`;
    await page.setContent(`<style>${css}</style>${svg}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
