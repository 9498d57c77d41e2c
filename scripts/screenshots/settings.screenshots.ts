import { test } from './screenshotTest';

test('settings', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.settings'));
  await captureScreenshot('settings-main');

  await preview.pressControl(t('settings.language.title'));
  await captureScreenshot('settings-language');
  await preview.pressControl(t('common.close'));

  await preview.pressControl(t('settings.clearData.action'));
  await captureScreenshot('settings-clear-data');
  await preview.pressControl(t('common.cancel'));
  await captureScreenshot('settings-main-end');

  await preview.pressControl(t('settings.about.title'));
  await captureScreenshot('settings-about');
});

test('diagnostics log', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await page.evaluate(() => {
    fakes.diagnostics.send({ type: 'timing', operation: 'screen_open', durationMs: 12_480 });
    fakes.diagnostics.send({ type: 'crash', source: 'error_boundary', errorKind: 'type' });
    fakes.diagnostics.send({ type: 'timing', operation: 'station_login', durationMs: 412 });
  });
  await preview.pressControl(t('tabs.settings'));
  await preview.pressControl(t('diagnostics.title'));
  await captureScreenshot('settings-diagnostics-log');

  await preview.pressControl(t('diagnostics.clear.action'));
  await preview.waitForText(t('diagnostics.clear.title'));
  await preview.pressControl(t('diagnostics.clear.action'));
  await captureScreenshot('settings-diagnostics-empty');

  await preview.pressControl(t('common.back'));
  await page.getByRole('switch', { name: t('settings.diagnostics.title') }).click();
  await preview.pressControl(t('diagnostics.title'));
  await captureScreenshot('settings-diagnostics-off');
});
