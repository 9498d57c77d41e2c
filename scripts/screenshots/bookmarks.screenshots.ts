import { test } from './screenshotTest';

test('Bookmark Editor', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('common.moreActions', { name: 'Intake pumps' }));
  await preview.pressControl(t('common.edit'));
  await captureScreenshot('bookmarks-edit');
  await page.getByLabel(t('bookmarks.editor.lat')).hover();
  await page.mouse.wheel(0, 1000);
  await captureScreenshot('bookmarks-location');
  await preview.pressControl(t('bookmarks.delete.action'));
  await captureScreenshot('bookmarks-delete');
  await preview.pressControl(t('common.cancel'));
  await preview.pressControl(t('common.close'));

  await preview.pressControl(t('home.addBookmark'));
  await captureScreenshot('bookmarks-new');
  await preview.fillField(t('bookmarks.editor.path'), 'https://plant-a.local/scada/screens/Kessel Süd?unit=2#trend');
  await preview.fillField(t('bookmarks.editor.title'), 'Kessel Süd');
  await captureScreenshot('bookmarks-address-preview');
  await preview.pressControl(t('bookmarks.editor.group'));
  await captureScreenshot('bookmarks-group-picker');
  await preview.pressControl('KPIs');
  await preview.pressControl(t('common.close'));
  await captureScreenshot('bookmarks-discard');
  await preview.pressControl(t('common.discard.cancel'));

  await preview.fillField(t('bookmarks.editor.title'), '');
  await preview.fillField(t('bookmarks.editor.path'), 'scada/boiler');
  await preview.fillField(t('bookmarks.editor.lat'), '148,137');
  await preview.pressControl(t('common.save'));
  await captureScreenshot('bookmarks-field-errors');

  await preview.fillField(t('bookmarks.editor.title'), 'Kessel Süd');
  await preview.fillField(t('bookmarks.editor.path'), 'screens/boiler');
  await preview.fillField(t('bookmarks.editor.lat'), '');
  await page.evaluate(() => {
    fakes.storage.isWriteFailing = true;
  });
  await preview.pressControl(t('common.save'));
  await captureScreenshot('bookmarks-save-failed');
});
