import { test } from './screenshotTest';

const LONG_TITLE = 'Condensate return and feed water treatment, north wing, second basement level';

test('map pins', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp(({ settings }) => ({ settings: { ...settings, defaultHome: 'map' } }));
  await preview.getControl('Boiler 2').waitFor();
  await captureScreenshot('map-pins');

  await preview.pressControl(t('layouts.cluster', { count: 2 }));
  await captureScreenshot('map-chooser');

  await preview.pressControl(t('common.close'));
  await preview.pressControl('Boiler 2');
  await captureScreenshot('map-callout');

  await page.evaluate(() => fakes.network.setOnline(false));
  await captureScreenshot('map-offline');
});

test('map setup', async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp(({ settings, bookmarks }) => ({
    settings: { ...settings, defaultHome: 'map' },
    bookmarks: bookmarks.map((bookmark) => ({ ...bookmark, title: LONG_TITLE, lat: null, lng: null })),
  }));
  await preview.waitForText(t('map.empty.title'));
  await captureScreenshot('map-empty');

  await preview.pressControl(t('map.empty.chooseBookmark'));
  await preview.pressControl(LONG_TITLE);
  await preview.pressControl(t('map.position.choose'));
  await page.getByTestId('map').click({ position: { x: 220, y: 140 } });
  await captureScreenshot('map-position-picker');

  await preview.pressControl(t('map.position.confirm'));
  await page.evaluate(() => {
    fakes.maps.isAvailable = false;
  });
  await preview.pressControl(t('common.save'));
  await captureScreenshot('map-not-set-up');

  await preview.pressControl(t('tabs.settings'));
  await preview.pressControl(t('map.tileServer.title'));
  await captureScreenshot('map-tile-server');
});
