import { createBookmark } from '../../dev/fixtures/records';
import { test } from './screenshotTest';

const LONG_TITLE = 'Clean-in-place station for the bottling hall, caustic return line and dosing 2B';

test('label sheet', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.settings'));
  await preview.pressControl(t('settings.labels.title'));
  await captureScreenshot('labels-system');

  await page.evaluate(() => {
    fakes.printer.isWriteFailing = true;
  });
  await preview.pressControl(t('labels.share'));
  await preview.waitForText(t('labels.failed'));
  await captureScreenshot('labels-failed');
});

test('long texts and an empty group', async ({ preview, t, captureScreenshot }) => {
  await preview.openApp(({ systems }) => ({
    systems: systems.map((system) => ({ ...system, name: `${system.name} Northern Bottling and Distribution Site` })),
    bookmarks: [createBookmark({ title: LONG_TITLE }), createBookmark({ title: 'Steam trend', path: 'x'.repeat(900) })],
  }));
  await preview.pressControl(t('tabs.settings'));
  await preview.pressControl(t('settings.labels.title'));
  await captureScreenshot('labels-long-texts');

  await preview.pressControl(t('labels.scope.group'));
  await captureScreenshot('labels-empty-scope');
});

test('no bookmarks', async ({ preview, t, captureScreenshot }) => {
  await preview.openApp(() => ({ bookmarks: [] }));
  await preview.pressControl(t('tabs.settings'));
  await preview.pressControl(t('settings.labels.title'));
  await captureScreenshot('labels-empty');
});
