import { DATA_KEY } from '@/store/persistence';

import { test } from './screenshotTest';

test('app lock', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  async function leaveAndReturn(biometricsState: Partial<typeof fakes.biometrics>): Promise<void> {
    await page.evaluate((state) => {
      Object.assign(fakes.biometrics, { promptDurationMs: 0, ...state });
      fakes.lifecycle.setState('background');
      fakes.lifecycle.setState('active');
    }, biometricsState);
  }

  await preview.openApp(({ settings }) => ({ settings: { ...settings, appLock: true } }));
  await preview.pressControl(t('tabs.settings'));

  await leaveAndReturn({ promptResult: 'canceled' });
  await captureScreenshot('app-locked');
  await leaveAndReturn({ promptResult: 'lockout' });
  await captureScreenshot('app-locked-lockout');
  await leaveAndReturn({ hasScreenLock: false });
  await captureScreenshot('app-locked-no-screen-lock');

  await preview.pressControl(t('lock.screenLockRemoved.continue'));
  await page.getByRole('switch', { name: t('settings.appLock.title'), checked: true }).click();
  await page.getByRole('switch', { name: t('settings.appLock.title'), checked: false }).click();
  await captureScreenshot('app-lock-needs-screen-lock');
});

test('recovery', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await page.evaluate((key) => fakes.storage.setString(key, '{"settings":{"diagnosticsEnabled":true,"app'), DATA_KEY);
  await page.reload();
  await preview.getControl(t('app.unreadable.continue')).waitFor();
  await captureScreenshot('app-unreadable-data');

  await preview.pressControl(t('app.unreadable.continue'));
  await preview.pressControl(t('tabs.settings'));
  await page.evaluate(() => {
    // The development error overlay listens to console.error, and would cover the recovery screen.
    console.error = () => {};
    fakes.diagnostics.readLog = () => {
      throw new TypeError('Simulated render error');
    };
  });
  await preview.pressControl(t('diagnostics.title'));
  await preview.waitForText(t('app.crash.title'));
  await captureScreenshot('app-crash-recovery');
});
