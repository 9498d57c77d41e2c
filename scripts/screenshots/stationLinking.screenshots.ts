import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { test } from './screenshotTest';

test.beforeEach(async ({ preview, t }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.stations'));
  await preview.pressControl(t('stations.linkStation'));
});

test('linking', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await captureScreenshot('linking-choose-system');
  await preview.pressControl('Plant A');
  await captureScreenshot('linking-choose-station');
  await preview.pressControl('Packaging');
  await preview.getControl(t('linking.code.confirm')).click({ trial: true });
  await captureScreenshot('linking-verification-code');
  await preview.pressControl(t('linking.code.confirm'));
  await preview.fillField(t('common.password'), OPERATOR_ACCOUNT.password);
  await captureScreenshot('linking-credentials');

  await page.evaluate(() => (fakes.biometrics.promptResult = 'canceled'));
  await preview.pressControl(t('linking.credentials.submit.fingerprint'));
  await preview.waitForText(t('linking.biometrics.not_confirmed.title.fingerprint'));
  await captureScreenshot('linking-fingerprint-canceled');
  await page.evaluate(() => (fakes.biometrics.promptResult = 'success'));
  await preview.pressControl(t('linking.credentials.submit.fingerprint'));
  await preview.waitForText(t('linking.linked.title'));
  await captureScreenshot('linking-linked');
});

test('linking problems', async ({ page, preview, t, captureScreenshot }) => {
  async function submitWrongPassword(): Promise<void> {
    await preview.pressControl(t('linking.code.confirm'));
    await preview.fillField(t('common.password'), 'wrong');
    await preview.pressControl(t('linking.credentials.submit.fingerprint'));
  }

  await preview.pressControl('Plant A');
  await preview.pressControl('Packaging');
  await preview.pressControl(t('linking.code.reject'));
  await captureScreenshot('linking-code-mismatch');
  await preview.pressControl(t('common.tryAgain'));
  await submitWrongPassword();
  await preview.waitForText(t('linking.failures.invalid_credentials.title'));
  await captureScreenshot('linking-refused');

  await page.evaluate(() => (fakes.bluetooth.stations.packaging.behavior = 'timeout'));
  await preview.pressControl(t('common.tryAgain'));
  await submitWrongPassword();
  await preview.waitForText(t('linking.linking.title'));
  await captureScreenshot('linking-in-progress');
  await preview.waitForText(t('linking.failures.timeout.title'));
  await captureScreenshot('linking-timeout');
  await preview.pressControl(t('linking.chooseAnotherStation'));

  for (const state of ['permission_required', 'permission_denied', 'off'] as const) {
    await page.evaluate((value) => fakes.bluetooth.setState(value), state);
    await captureScreenshot(`linking-bluetooth-${state.replace('_', '-')}`);
  }
  await page.evaluate(() => {
    for (const station of Object.values(fakes.bluetooth.stations)) station.isInRange = false;
    fakes.bluetooth.setState('ready');
  });
  await captureScreenshot('linking-searching');
  await preview.waitForText(t('linking.station.noneFound.title'));
  await captureScreenshot('linking-none-found');
  await page.evaluate(() => (fakes.biometrics.availability = 'not_enrolled'));
  await preview.waitForText(t('linking.biometrics.not_enrolled.title.fingerprint'));
  await captureScreenshot('linking-no-biometrics');
});
