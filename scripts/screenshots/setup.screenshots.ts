import type { Page } from '@playwright/test';

import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import sampleFile from '../../test/fixtures/formats/setup-file-1.json';
import { test } from './screenshotTest';

async function setPickedText(page: Page, text: string): Promise<void> {
  await page.evaluate((content) => {
    const uri = 'file:///picked/setup.json';
    fakes.files.textFiles.set(uri, content);
    fakes.pickers.pickedFile = { uri, fileName: 'walkdown-setup-2027-01-04.json', sizeBytes: content.length };
  }, text);
}

test('export and import', { tag: '@main' }, async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.settings'));
  await preview.pressControl(t('settings.export.title'));
  await captureScreenshot('setup-export');

  await preview.pressControl(t('common.back'));
  await preview.pressControl(t('settings.import.title'));
  await captureScreenshot('setup-import');

  await setPickedText(page, JSON.stringify(sampleFile).replace('plant-a.local', 'scada-02.bottling.plant-a.example'));
  await preview.pressControl(t('setup.import.choose'));
  await preview.waitForText(t('setup.preview.changes'));
  await captureScreenshot('setup-import-address-change');

  await preview.pressControl(t('setup.preview.confirm'));
  await captureScreenshot('setup-import-http-warning');

  await preview.pressControl(t('systems.httpWarning.confirm'));
  await preview.pressControl(t('setup.result.enterLogin'));
  await preview.fillField(t('common.password'), OPERATOR_ACCOUNT.password);
  await preview.pressControl(t('common.save'));
  await preview.waitForText(t('setup.result.loginSaved'));
  await captureScreenshot('setup-import-logins');
});

test('fresh install', async ({ page, preview, t, captureScreenshot }) => {
  await preview.openFreshInstall();
  await preview.pressControl(t('tabs.settings'));
  await preview.pressControl(t('settings.export.title'));
  await captureScreenshot('setup-export-empty');

  await preview.pressControl(t('common.back'));
  await preview.pressControl(t('settings.import.title'));
  await setPickedText(page, JSON.stringify(sampleFile).slice(0, 500));
  await preview.pressControl(t('setup.import.choose'));
  await preview.waitForText(t('setup.failures.truncated.title'));
  await captureScreenshot('setup-import-truncated');

  await setPickedText(page, JSON.stringify({ ...sampleFile, groups: [] }));
  await preview.pressControl(t('setup.import.chooseAnother'));
  await preview.waitForText(t('setup.failures.invalid_record.title'));
  await captureScreenshot('setup-import-invalid-record');

  const longTitle = 'Steam boiler 2 with economizer, feed water treatment and condensate return line';
  await setPickedText(page, JSON.stringify(sampleFile).replace('Boiler 2', longTitle));
  await preview.pressControl(t('setup.import.chooseAnother'));
  await preview.waitForText(t('setup.preview.changes'));
  await captureScreenshot('setup-import-preview');

  await preview.pressControl(t('setup.collections.bookmarks'));
  await captureScreenshot('setup-import-records');

  await preview.pressControl(t('common.close'));
  await page.evaluate(() => {
    fakes.files.writeImageBase64 = () => new Promise(() => {});
  });
  await preview.pressControl(t('setup.preview.confirm'));
  await preview.pressControl(t('systems.httpWarning.confirm'));
  await captureScreenshot('setup-import-progress');
});
