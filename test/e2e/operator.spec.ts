import { expect } from '@playwright/test';

import { test } from '../../dev/chromium/previewTest';
import { addSystem, getScadaPage, PLANT_A } from './setupSteps';

test('an operator finds a screen, bookmarks it, and logs in at a station', async ({ page, preview }) => {
  await preview.openFreshInstall();
  await addSystem(preview, PLANT_A);

  await preview.pressControl('Home');
  await preview.pressControl('Browse screens');
  // Playwright miscalculates the position of a click in a scaled cross-site frame.
  await getScadaPage(page).getByRole('link', { name: 'Boiler 2' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Boiler 2' })).toBeVisible();
  await preview.pressControl('Bookmark');
  await preview.pressControl('Save');
  await preview.pressControl('Close');
  await expect(preview.getControl('Boiler 2')).toContainText('screens/boiler');

  await preview.pressControl('Stations');
  await preview.pressControl('Link a station');
  await preview.pressControl('Boiler house');
  await preview.pressControl('Yes, it matches');
  await preview.fillField('Password', PLANT_A.account.password);
  await preview.pressControl('Link with fingerprint');
  await preview.pressControl('Done');
  await preview.pressControl('Log in');

  await expect(page.getByRole('heading', { name: 'You’re logged in' })).toBeVisible();
});
