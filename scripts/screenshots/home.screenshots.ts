import { createBookmark, createGroup, createPaneSet, createSystem } from '../../dev/fixtures/records';
import { test } from './screenshotTest';

const LONG_TITLE = 'Hochdruck-Dampfkessel 2 Speisewasseraufbereitung und Kondensatrückführung Nord 3';

test('Home list', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.waitForText('Filling line 1');
  await captureScreenshot('home-grouped');

  await preview.pressControl(t('common.moreActions', { name: 'Filling line 1' }));
  await captureScreenshot('home-actions');
  await preview.pressControl(t('common.close'));

  await preview.fillField(t('bookmarks.search.label'), 'pump');
  await captureScreenshot('home-search-results');
  await preview.fillField(t('bookmarks.search.label'), 'turbine');
  await captureScreenshot('home-no-results');
  await preview.pressControl(t('common.clearSearch'));

  await preview.pressControl('Status displays');
  await preview.pressControl('Service');
  await captureScreenshot('home-collapsed');

  await page.evaluate(() => fakes.network.setOnline(false));
  await captureScreenshot('home-offline');
});

test('Reordering a large group', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  const bookmarks = Array.from({ length: 100 }, (_, sortIndex) =>
    createBookmark({ title: `Pump ${sortIndex + 1}`, path: `pumps/${sortIndex + 1}`, groupId: 'service', sortIndex }),
  );
  await preview.openApp(() => ({ bookmarks }));
  await preview.fillField(t('bookmarks.search.label'), '50');
  await preview.pressControl(t('common.moreActions', { name: 'Pump 50' }));
  await preview.pressControl(t('bookmarks.actions.reorder'));
  await captureScreenshot('home-reorder');
});

test('Home without a system', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  await preview.openFreshInstall();
  await preview.waitForText(t('home.noSystem.title'));
  await captureScreenshot('home-no-system');
});

test('Home without bookmarks', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  await preview.openApp(() => ({ bookmarks: [], codes: [], paneSets: [] }));
  await preview.waitForText(t('home.noBookmarks.title'));
  await captureScreenshot('home-no-bookmarks');
});

test('Home with long names', async ({ page, preview, captureScreenshot }) => {
  await preview.openApp(() => ({
    systems: [createSystem({ name: 'Wasseraufbereitungsanlage München-Großlappen Nord' })],
    groups: [createGroup({ id: 'long', name: LONG_TITLE })],
    bookmarks: [
      createBookmark({ id: 'boiler', title: LONG_TITLE, groupId: 'long' }),
      createBookmark({ id: 'shift', title: 'Overview', path: '' }),
    ],
    paneSets: [createPaneSet()],
  }));
  await preview.waitForText('Overview');
  await captureScreenshot('home-long-names');

  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreenshot('home-landscape');
});
