import type { Page } from '@playwright/test';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { MAX_CODES_PER_BOOKMARK } from '@/constants/limits';

import { createBookmark, createCode, createSystem } from '../../dev/fixtures/records';
import { test } from './screenshotTest';

const LONG_TITLE = 'Condensate return pumps and feedwater deaerator, boiler house north, second floor';

const CAMERA_STATES = {
  'permission-request': { permission: 'undetermined', promptResult: 'pending' },
  denied: { permission: 'denied' },
  blocked: { permission: 'blocked' },
  'no-camera': { permission: 'granted', isAvailable: false },
};

const LINKS = {
  confirmation: createDeepLink({ systemId: 'plant-a', path: 'screens/valves?unit=V204&command=open' }),
  'unknown-system': createDeepLink({ systemId: 'plant-z', path: 'screens/boiler' }),
  malformed: 'walkdown://open?system=plant-a',
};

async function scanCode(page: Page, codeValue: string): Promise<void> {
  await page.waitForFunction(() => fakes.camera.isRunning);
  await page.evaluate((value) => fakes.camera.emitFrame([{ value, format: 'qr' }]), codeValue);
}

test('scanner', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('home.scan'));
  await preview.waitForText(t('scanner.hint'));
  await captureScreenshot('scanner-scanning');

  await scanCode(page, 'PUMP-P101');
  await captureScreenshot('scanner-chooser');
  await preview.pressControl(t('scanner.scanAgain'));

  await scanCode(page, 'VALVE-V204');
  await captureScreenshot('scanner-unknown-code');
  await preview.pressControl(t('scanner.unknown.assign'));
  await preview.pressControl('Boiler 1');
  await captureScreenshot('scanner-assigned');
  await preview.pressControl(t('scanner.scanAgain'));

  await preview.pressControl(t('scanner.turnTorchOn'));
  await preview.pressControl(t('scanner.typedCode.title'));
  await preview.fillField(t('scanner.typedCode.label'), 'BOILER-2');
  await captureScreenshot('scanner-typed-code');
  await preview.pressControl(t('common.cancel'));

  for (const [stateName, cameraState] of Object.entries(CAMERA_STATES)) {
    await preview.pressControl(t('common.close'));
    await page.evaluate((state) => void Object.assign(fakes.camera, state), cameraState);
    await preview.pressControl(t('home.scan'));
    await captureScreenshot(`scanner-${stateName}`);
  }
});

test('scanner in landscape', async ({ page, preview, t, captureScreenshot }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await preview.openApp();
  await page.evaluate(() => void Object.assign(fakes.camera, { permission: 'denied' }));
  await preview.pressControl(t('home.scan'));
  await captureScreenshot('scanner-landscape-denied');

  await preview.pressControl(t('scanner.permission.allow'));
  await captureScreenshot('scanner-landscape-scanning');

  await scanCode(page, 'PUMP-P101');
  await captureScreenshot('scanner-landscape-chooser');
});

test('incoming links', { tag: '@main' }, async ({ page, preview, captureScreenshot }) => {
  await preview.openApp();

  for (const [stateName, link] of Object.entries(LINKS)) {
    await page.evaluate((url) => fakes.links.emitUrl(url), link);
    await captureScreenshot(`link-${stateName}`);
  }
});

test('scanner with long names', async ({ page, preview, t, captureScreenshot }) => {
  const system = createSystem({ id: 'service', name: 'Plant A, service access for contractors', username: 'service' });
  const bookmark = createBookmark({ systemId: system.id, title: LONG_TITLE, groupId: 'status' });
  await preview.openApp(({ systems, bookmarks }) => ({
    systems: [...systems, system],
    bookmarks: [bookmark, ...bookmarks],
    codes: [bookmark, ...bookmarks].map(({ id }) => createCode({ bookmarkId: id, value: 'HALL-1' })),
  }));
  await preview.pressControl(t('home.scan'));

  await scanCode(page, 'HALL-1');
  await captureScreenshot('scanner-chooser-long');
  await preview.pressControl(t('scanner.scanAgain'));

  await scanCode(page, `https://manufacturer.example/${'4711-'.repeat(110)}`);
  await captureScreenshot('scanner-code-too-long');
  await preview.pressControl(t('scanner.scanAgain'));

  await scanCode(page, 'https://plant-a.local/scada/screens/valves');
  await captureScreenshot('link-system-chooser');
});

test('codes in the Bookmark Editor', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('common.moreActions', { name: 'Boiler 2' }));
  await preview.pressControl(t('common.edit'));
  await page.getByText(t('scanner.field.hint')).scrollIntoViewIfNeeded();
  await captureScreenshot('codes-list');

  await preview.pressControl(t('scanner.title'));
  await captureScreenshot('codes-scanning');
  await scanCode(page, 'PUMP-P101');
  await page.getByText(t('scanner.field.sharedHint')).scrollIntoViewIfNeeded();
  await captureScreenshot('codes-shared');

  for (let codeCount = 2; codeCount < MAX_CODES_PER_BOOKMARK; codeCount += 1) {
    await preview.pressControl(t('scanner.title'));
    await scanCode(page, `BOILER-2-VALVE-${codeCount}`);
  }
  await page.getByText(t('scanner.field.sharedHint')).scrollIntoViewIfNeeded();
  await captureScreenshot('codes-limit');
});
