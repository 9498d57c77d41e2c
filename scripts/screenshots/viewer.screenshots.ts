import { createBookmark, createSystem } from '../../dev/fixtures/records';
import { test } from './screenshotTest';

test('viewer', { tag: '@main' }, async ({ preview, page, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl('Boiler 2');
  await preview.waitForText('Plant A · operator1');
  await captureScreenshot('viewer-loaded');

  await page.evaluate(() => fakes.network.setOnline(false));
  await captureScreenshot('viewer-offline-after-load');
  await preview.pressControl(t('common.retry'));
  await preview.waitForText(t('viewer.offline'));
  await captureScreenshot('viewer-offline-before-load');
});

test('viewer bars', async ({ preview, page, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl('Filling line 1');
  await preview.waitForText('Plant A · operator1');
  await preview.pressControl(t('viewer.screens'));
  await captureScreenshot('viewer-screen-switcher');

  await preview.pressControl('Shift output');
  await preview.pressControl(t('common.moreActions', { name: 'Shift output' }));
  await captureScreenshot('viewer-menu');
  await preview.pressControl(t('viewer.hideBars'));
  await captureScreenshot('viewer-bars-hidden');

  await preview.pressControl(t('viewer.showBars'));
  await page
    .frameLocator('iframe')
    .locator('body')
    .evaluate(() => window.open('https://manuals.example.com/filler.pdf'));
  await captureScreenshot('viewer-external-link');
  await preview.pressControl(t('common.cancel'));

  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreenshot('viewer-landscape');
});

test('viewer errors', async ({ preview, t, captureScreenshot }) => {
  const states = [
    { name: 'connecting', path: 'delay/12000', text: t('viewer.progress.connecting') },
    { name: 'no-access', path: 'status/403', text: t('viewer.errors.no_access.title') },
    { name: 'not-found', path: 'status/404', text: t('viewer.errors.not_found.title') },
    { name: 'server-error', path: 'status/500', text: t('viewer.errors.server_error.title') },
    { name: 'certificate', systemId: 'cold-store', text: t('viewer.errors.certificate.title') },
  ];
  await preview.openApp(({ systems }) => ({
    systems: [...systems, createSystem({ id: 'cold-store', name: 'Cold Store', host: 'untrusted.local' })],
    bookmarks: states.map((state, index) => createBookmark({ ...state, title: `Compressor ${index + 1}` })),
  }));

  for (const [index, { name, text }] of states.entries()) {
    await preview.pressControl(`Compressor ${index + 1}`);
    await preview.waitForText(text);
    await captureScreenshot(`viewer-${name}`);
    await preview.pressControl(t('common.close'));
  }
});

test('viewer form login', { tag: '@main' }, async ({ preview, page, t, captureScreenshot }) => {
  await preview.openApp(() => ({ systems: [createSystem({ autoLogin: false, requiresBiometrics: true })] }));
  await page.evaluate(() => {
    fakes.secureStore.protectedEntries.setString('password.plant-a', 'outdated');
    fakes.biometrics.promptResult = 'pending';
  });
  await preview.pressControl('Boiler 2');
  await captureScreenshot('viewer-fingerprint');
  await page.evaluate(() => fakes.biometrics.resolvePrompt('canceled'));
  await captureScreenshot('viewer-fingerprint-canceled');

  await page.evaluate(() => Object.assign(fakes.biometrics, { promptResult: 'success' }));
  await preview.pressControl(t('viewer.confirmWith.fingerprint'));
  await preview.waitForText(t('viewer.notices.confirmation_required.message'));
  await captureScreenshot('viewer-login-confirmation');
  await preview.pressControl(t('viewer.logInAs', { username: 'operator1' }));
  await captureScreenshot('viewer-logging-in');
  await preview.waitForText(t('viewer.notices.rejected.title'));
  await captureScreenshot('viewer-login-failed');
});

test('viewer HTTP login', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  await preview.openApp(() => ({ systems: [createSystem({ virtualFolder: 'basic', username: 'operator2' })] }));
  await preview.pressControl('Boiler 2');
  await preview.waitForText(t('viewer.errors.http_login_rejected.title'));
  await captureScreenshot('viewer-http-login-failed');
  await preview.pressControl(t('viewer.manualLogin.open'));
  await captureScreenshot('viewer-http-login-dialog');
});
