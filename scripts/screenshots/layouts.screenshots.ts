import type { Page } from '@playwright/test';

import floorPlan from '../../dev/fixtures/floorPlan.json';
import { test } from './screenshotTest';

const LONG_NAME = 'Condensate return and feed water treatment, north wing, second basement level';

async function tapImage(page: Page, pinX: number, pinY: number): Promise<void> {
  const frame = await page.getByTestId('layout-image').filter({ visible: true }).last().boundingBox();
  if (!frame) throw new Error('The layout image is not visible');
  await page.mouse.click(frame.x + pinX * frame.width, frame.y + pinY * frame.height);
}

function setPickedFile(page: Page, fileName: string, base64: string): Promise<void> {
  const pickedFile = { uri: `data:application/octet-stream;base64,${base64}`, fileName, sizeBytes: base64.length };
  return page.evaluate((file) => {
    fakes.pickers.pickedFile = file;
  }, pickedFile);
}

test('layout view and editor', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp(({ settings }) => ({ settings: { ...settings, defaultHome: 'layout' } }));
  await preview.getControl('Filling line 1').waitFor();
  await captureScreenshot('layouts-view');

  await preview.pressControl(t('layouts.edit'));
  await captureScreenshot('layouts-editor');

  await tapImage(page, 0.72, 0.82);
  await preview.waitForText(t('layouts.editor.chooseBookmark'));
  await captureScreenshot('layouts-editor-bookmark-picker');

  await preview.pressControl('Energy per batch');
  await preview.pressControl('Filling line 1');
  await captureScreenshot('layouts-editor-pin-actions');

  await preview.pressControl(t('layouts.editor.movePin'));
  await captureScreenshot('layouts-editor-moving');
});

test('layout zoom, sheets and long names', async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp(({ settings, layouts, bookmarks }) => ({
    settings: { ...settings, defaultHome: 'layout' },
    layouts: layouts.flatMap((layout) => [
      { ...layout, name: LONG_NAME },
      { ...layout, id: 'roof', name: 'Roof', imageUri: 'missing.png' },
    ]),
    bookmarks: bookmarks.map((bookmark) => (bookmark.id === 'filler' ? { ...bookmark, title: LONG_NAME } : bookmark)),
  }));
  await preview.pressControl(t('layouts.cluster', { count: 2 }));
  await captureScreenshot('layouts-chooser');

  await preview.pressControl(t('common.close'));
  await preview.pressControl(t('layouts.zoomIn'));
  await preview.pressControl(t('layouts.zoomIn'));
  await page.mouse.move(20, 680);
  await page.mouse.down();
  await page.mouse.move(380, 200, { steps: 10 });
  await page.mouse.up();
  await captureScreenshot('layouts-zoomed');

  await preview.pressControl(t('layouts.switch', { name: LONG_NAME }));
  await captureScreenshot('layouts-picker');

  await preview.pressControl('Roof');
  await captureScreenshot('layouts-missing-image');

  await preview.pressControl(t('home.views.list'));
  await preview.pressControl(t('home.addBookmark'));
  await preview.pressControl(t('layouts.field.label'));
  await preview.pressControl(LONG_NAME);
  await tapImage(page, 0.72, 0.82);
  await captureScreenshot('layouts-pin-picker');

  await preview.pressControl(t('map.position.confirm'));
  await preview.getControl(t('layouts.editor.movePin')).scrollIntoViewIfNeeded();
  await captureScreenshot('layouts-pin-field');
});

test('layout import', async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp(({ settings }) => ({ settings: { ...settings, defaultHome: 'layout' } }));
  await preview.pressControl(t('layouts.edit'));
  await preview.pressControl(t('common.moreActions', { name: 'Ground floor' }));
  await preview.pressControl(t('common.delete'));
  await captureScreenshot('layouts-delete');

  await preview.pressControl(t('common.delete'));
  await captureScreenshot('layouts-none');

  await setPickedFile(page, 'Plant_A.pdf', btoa('%PDF-1.7'));
  await preview.pressControl(t('layouts.add'));
  await captureScreenshot('layouts-import-source');

  await preview.pressControl(t('layouts.import.fromFiles'));
  await preview.waitForText(t('layouts.import.errors.unsupported.title'));
  await captureScreenshot('layouts-unsupported-image');

  await setPickedFile(page, 'Plant_A.png', floorPlan.base64);
  await page.evaluate(() => {
    fakes.imageProcessor.isPaused = true;
  });
  await preview.pressControl(t('layouts.import.chooseAnother'));
  await preview.pressControl(t('layouts.import.fromFiles'));
  await captureScreenshot('layouts-importing');

  await page.evaluate(() => fakes.imageProcessor.resumeConversion());
  await preview.waitForText(t('layouts.import.nameTitle'));
  await captureScreenshot('layouts-name');

  await preview.pressControl(t('common.save'));
  await preview.pressControl(t('common.close'));
  await captureScreenshot('layouts-no-pins');
});

test('layout on a phone in landscape', async ({ page, preview, t, captureScreenshot }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await preview.openApp(({ settings }) => ({ settings: { ...settings, defaultHome: 'layout' } }));
  await preview.getControl(t('layouts.zoomIn')).waitFor();
  await captureScreenshot('layouts-view-landscape');

  await preview.pressControl(t('layouts.edit'));
  await captureScreenshot('layouts-editor-landscape');
});
