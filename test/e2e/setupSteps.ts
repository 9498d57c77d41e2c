import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';

export const PLANT_A = { name: 'Plant A', url: 'https://plant-a.local/scada/', account: OPERATOR_ACCOUNT };

export async function addSystem(preview, { name, url, account }) {
  await preview.pressControl('Add system');
  await preview.fillField('Name', name);
  await preview.fillField('Host', url);
  await preview.fillField('Username', account.username);
  await preview.fillField('Password', account.password);
  await preview.pressControl('Save');
  await preview.waitForText('Reachable');
}

/** Starts and ends on the Systems list. */
export async function addBookmark(preview, systemName, { title, path }) {
  await preview.pressControl(`More actions for ${systemName}`);
  await preview.pressControl('Add bookmark');
  await preview.fillField('Title', title);
  await preview.fillField('Screen path or link', path);
  await preview.pressControl('Save');
}

export function getScadaPage(page, index = 0) {
  return page.locator('iframe').nth(index).contentFrame();
}
