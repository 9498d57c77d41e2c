import { expect } from '@playwright/test';

import { test } from '../../dev/chromium/previewTest';
import { SERVICE_ACCOUNT } from '../../dev/fixtures/accounts';
import { addBookmark, addSystem, getScadaPage, PLANT_A } from './setupSteps';

test.use({ viewport: { width: 1180, height: 820 } });

test('a service technician watches two plants side by side on a tablet', async ({ page, preview }) => {
  await preview.openFreshInstall();
  await addSystem(preview, PLANT_A);
  await addSystem(preview, { name: 'Water Works', url: 'https://ww-hmi.local:8443/hmi', account: SERVICE_ACCOUNT });
  await addBookmark(preview, 'Plant A', { title: 'Boiler 2', path: 'screens/boiler' });
  await addBookmark(preview, 'Water Works', { title: 'Intake pumps', path: 'pumps/intake' });

  await preview.pressControl('Multi-Window');
  await preview.pressControl('New set');
  await preview.pressControl('Save');
  await preview.pressControl('2 panes');
  await preview.pressControl('Choose a screen for pane 1');
  await preview.pressControl('Boiler 2');
  await preview.pressControl('Choose a screen for pane 2');
  await preview.pressControl('Intake pumps');

  await expect(getScadaPage(page, 0).locator('h1')).toHaveText('Boiler 2');
  await expect(getScadaPage(page, 1).locator('h1')).toHaveText('Intake pumps');
});
