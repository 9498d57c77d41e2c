import { test } from './screenshotTest';

const NAMES = { stationName: 'Boiler house', accountName: 'operator1' };

test.beforeEach(async ({ preview, t }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.stations'));
});

test('station login', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await page.evaluate(() => (fakes.biometrics.promptResult = 'pending'));
  await preview.pressControl(t('stations.logInLabel', NAMES));
  await preview.waitForText(t('stationLogin.prompting.title.fingerprint'));
  await captureScreenshot('station-login-fingerprint');
  await page.evaluate(() => fakes.biometrics.resolvePrompt('success'));
  await captureScreenshot('station-login-success');
  await preview.pressControl(t('common.done'));

  await page.evaluate(() => (fakes.biometrics.promptResult = 'failed'));
  await preview.pressControl(t('stations.logInLabel', NAMES));
  await preview.waitForText(t('stationLogin.prompt_failed.title.fingerprint'));
  await captureScreenshot('station-login-try-again');
  await preview.pressControl(t('common.tryAgain'));
  await preview.pressControl(t('common.tryAgain'));
  await preview.waitForText(t('stationLogin.keyboard_fallback.title'));
  await captureScreenshot('station-login-keyboard-fallback');
});

test('station login problems', async ({ page, preview, t, captureScreenshot }) => {
  await preview.getControl(t('stations.logInLabel', NAMES)).waitFor();
  await page.evaluate(() => (fakes.bluetooth.stations.boilerHouse.isInRange = false));
  await preview.pressControl(t('stations.logInLabel', NAMES));
  await captureScreenshot('station-login-connecting');
  await preview.waitForText(t('stationLogin.unreachable.title'));
  await captureScreenshot('station-login-unreachable');

  await page.evaluate(() => {
    Object.assign(fakes.bluetooth.stations.boilerHouse, { isInRange: true, behavior: 'timeout' });
  });
  await preview.pressControl(t('common.tryAgain'));
  await preview.waitForText(t('stationLogin.unconfirmed.title'));
  await captureScreenshot('station-login-timeout');

  await page.evaluate(() => (fakes.bluetooth.stations.boilerHouse.behavior = 'refuse'));
  await preview.pressControl(t('common.tryAgain'));
  await preview.waitForText(t('stationLogin.denied.title'));
  await captureScreenshot('station-login-denied');
  await preview.pressControl(t('common.done'));

  await page.evaluate(() => fakes.bluetooth.stations.boilerHouse.setRegisteredKeys([]));
  await preview.pressControl(t('stations.logInLabel', NAMES));
  await preview.waitForText(t('stationLogin.revoked.title'));
  await captureScreenshot('station-login-relink');
});
