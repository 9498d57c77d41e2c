import { expect } from '@playwright/test';

import { test } from '../../dev/chromium/previewTest';
import { addBookmark, addSystem, getScadaPage, PLANT_A } from './setupSteps';

async function scanLabel(page, preview) {
  await preview.pressControl('Scan');
  await page.waitForFunction(() => fakes.camera.isRunning);
  await page.evaluate(() => fakes.camera.emitFrame([{ value: 'BOILER-2', format: 'qr' }]));
}

test('a configurator labels a screen, and the label opens it on a phone that imported the setup', async ({
  page,
  preview,
}) => {
  await preview.openFreshInstall();
  await addSystem(preview, PLANT_A);
  await addBookmark(preview, 'Plant A', { title: 'Boiler 2', path: 'screens/boiler' });
  await preview.pressControl('Home');
  await scanLabel(page, preview);
  await preview.pressControl('Assign to a bookmark');
  await preview.pressControl('Boiler 2');
  await preview.pressControl('Close');
  await preview.pressControl('Settings');
  await preview.pressControl('Share setup');
  const [download] = await Promise.all([page.waitForEvent('download'), preview.pressControl('Share file')]);

  await preview.openFreshInstall();
  await preview.pressControl('Import a setup file');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), preview.pressControl('Choose file')]);
  await fileChooser.setFiles(await download.path());
  await preview.pressControl('Import');
  await preview.pressControl('Enter login');
  await preview.fillField('Username', PLANT_A.account.username);
  await preview.fillField('Password', PLANT_A.account.password);
  await preview.pressControl('Save');
  await preview.pressControl('Done');
  await scanLabel(page, preview);

  await expect(getScadaPage(page).locator('h1')).toHaveText('Boiler 2');
});
