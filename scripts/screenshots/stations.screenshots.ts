import { patchRecord } from '@/utils/records';

import { test } from './screenshotTest';

test('stations', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.stations'));
  await captureScreenshot('stations-nearby');
  await preview.pressControl('Pump hall');
  await captureScreenshot('stations-revoked-details');
  await preview.pressControl(t('common.close'));
  await preview.pressControl(t('stations.history.title'));
  await captureScreenshot('stations-history');
});

test('station problems', async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp(({ deviceLinks }) => ({
    loginAttempts: [],
    deviceLinks: patchRecord(deviceLinks, 'filling-line', {
      stationName: 'Filling line 1, operator panel at the returnable bottle washer, north side',
      accountName: 'PRODUCTION\\maximiliane.oberhauser',
      state: 'failed',
      keyRef: null,
    }),
  }));
  await preview.pressControl(t('tabs.stations'));
  await captureScreenshot('stations-link-failed');
  await preview.pressControl('Control room');
  await captureScreenshot('stations-details');
  await preview.pressControl(t('stations.unlink.action'));
  await captureScreenshot('stations-unlink-confirmation');
  await preview.pressControl(t('stations.unlink.action'));
  await captureScreenshot('stations-unlinked-out-of-range');
  await preview.pressControl(t('common.ok'));

  await page.evaluate(() => fakes.network.setOnline(false));
  await captureScreenshot('stations-offline');
  await page.evaluate(() => fakes.bluetooth.setState('off'));
  await captureScreenshot('stations-bluetooth-off');
  await page.evaluate(() => {
    for (const station of Object.values(fakes.bluetooth.stations)) station.isInRange = false;
    fakes.network.setOnline(true);
    fakes.bluetooth.setState('ready');
  });
  await captureScreenshot('stations-searching');
  await preview.waitForText(t('stations.noneInRange.title'));
  await captureScreenshot('stations-none-in-range');
  await preview.pressControl(t('stations.history.title'));
  await captureScreenshot('stations-history-empty');
});

test('no links', async ({ preview, t, captureScreenshot }) => {
  await preview.openFreshInstall();
  await preview.pressControl(t('tabs.stations'));
  await captureScreenshot('stations-no-links');
  await preview.pressControl(t('stations.linkStation'));
  await captureScreenshot('linking-no-system');
});
