import type { AppData } from '@/store/schemas/appData';
import type { Bookmark } from '@/store/schemas/bookmark';
import type { System } from '@/store/schemas/system';

import { createBookmark, createPaneSet, createSystem } from '../../dev/fixtures/records';
import { test } from './screenshotTest';

/** One system for each pane, all with the stored password of the sample system. */
function createPaneData(panes: { system?: Partial<System>; bookmark?: Partial<Bookmark> }[]): Partial<AppData> {
  const systems = panes.map(({ system }, index) =>
    createSystem({ id: `system-${index}`, secretRef: 'password.plant-a', ...system }),
  );
  const bookmarks = panes.map(({ bookmark }, index) => createBookmark({ systemId: `system-${index}`, ...bookmark }));
  return { systems, bookmarks, paneSets: [createPaneSet({ bookmarkIds: bookmarks.map(({ id }) => id) })] };
}

test('multi-window', { tag: '@tablet' }, async ({ preview, page, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.multiWindow'));
  for (const paneIndex of [0, 1, 2, 3])
    await page.locator('iframe').nth(paneIndex).contentFrame().locator('.screen').waitFor();
  await captureScreenshot('multi-window-4-panes');

  await preview.pressControl(t('multiWindow.maximize', { name: 'Filling line 1' }));
  await captureScreenshot('multi-window-maximized');
  await preview.pressControl(t('common.moreActions', { name: 'Filling line 1' }));
  await preview.pressControl(t('multiWindow.clearPane'));
  await page.evaluate(() => fakes.network.setOnline(false));
  await captureScreenshot('multi-window-offline-and-empty-pane');
  await page.evaluate(() => fakes.network.setOnline(true));

  await preview.pressControl(t('multiWindow.chooseScreenFor', { number: 2 }));
  await captureScreenshot('multi-window-picker');
  await preview.pressControl('Energy per batch');
  await page.locator('iframe').nth(1).contentFrame().locator('.screen').waitFor();
  for (const count of [2, 1]) {
    await preview.pressControl(t('multiWindow.paneCount', { count }));
    await captureScreenshot(`multi-window-${count}-panes`);
  }

  await preview.pressControl(t('multiWindow.sets'));
  await captureScreenshot('multi-window-sets');
  await preview.pressControl(t('multiWindow.delete.action'));
  await preview.pressControl(t('common.delete'));
  await captureScreenshot('multi-window-no-sets');
});

test('multi-window errors', { tag: '@tablet' }, async ({ preview, t, captureScreenshot }) => {
  const paths = ['status/403', 'status/500', 'delay/12000'];
  await preview.openApp(() =>
    createPaneData([{ system: { host: 'untrusted.local' } }, ...paths.map((path) => ({ bookmark: { path } }))]),
  );
  await preview.pressControl(t('tabs.multiWindow'));
  await preview.waitForText(t('viewer.errors.server_error.title'));
  await captureScreenshot('multi-window-errors');
});

test('multi-window logins', { tag: '@tablet' }, async ({ preview, t, captureScreenshot }) => {
  const systems = [
    { autoLogin: false },
    { username: 'operator2' },
    { username: 'operator2', virtualFolder: 'basic' },
    { requiresBiometrics: true },
  ];
  await preview.openApp(() => createPaneData(systems.map((system) => ({ system }))));
  await preview.pressControl(t('tabs.multiWindow'));
  await preview.waitForText(t('viewer.notices.rejected.message', { username: 'operator2' }));
  await captureScreenshot('multi-window-logins');
});

test('multi-window before a page loads', { tag: '@tablet' }, async ({ preview, page, t, captureScreenshot }) => {
  await preview.openApp(() =>
    createPaneData([
      { system: { requiresBiometrics: true } },
      { bookmark: { path: 'status/404' } },
      { system: { host: 'packaging.local' } },
      { system: { secretRef: null } },
    ]),
  );
  await preview.getControl(t('tabs.multiWindow')).waitFor();
  await page.evaluate(() => {
    fakes.secureStore.protectedEntries.setString('password.plant-a', 'outdated');
    fakes.biometrics.promptResult = 'pending';
  });
  await preview.pressControl(t('tabs.multiWindow'));
  await preview.waitForText(t('viewer.errors.not_found.title'));
  await captureScreenshot('multi-window-before-load');
});
