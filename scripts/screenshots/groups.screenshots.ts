import { test } from './screenshotTest';

test('Groups', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('home.manageGroups'));
  await captureScreenshot('groups-list');

  // The drag handle covers the start of the row.
  await preview.getControl('KPIs').hover({ position: { x: 4, y: 32 }, force: true });
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(50, 150, { steps: 10 });
  await captureScreenshot('groups-reorder');
  await page.mouse.up();

  await preview.pressControl('Service');
  await captureScreenshot('groups-actions');
  await preview.pressControl(t('common.rename'));
  await captureScreenshot('groups-rename');
  await preview.pressControl(t('common.cancel'));

  await preview.pressControl('Service');
  await preview.pressControl(t('common.delete'));
  await captureScreenshot('groups-delete');
});

test('No groups', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  await preview.openApp(() => ({ groups: [], bookmarks: [] }));
  await preview.pressControl(t('home.manageGroups'));
  await captureScreenshot('groups-empty');
});
