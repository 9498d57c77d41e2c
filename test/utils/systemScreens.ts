import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { createSystem } from '../../dev/fixtures/records';
import { fillField, pressControl } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app with one system, "Plant A", and opens the Systems tab. */
export async function openSystemsList(systemOverrides = {}, data = {}) {
  const app = await renderApp({ data: { systems: [createSystem(systemOverrides)], ...data } });
  await pressControl('Systems', 'tab');
  return { ...app, getStoredSystem: () => app.getStoredData().systems[0] };
}

export async function pressSystemAction(label: string) {
  await pressControl('More actions for Plant A');
  await pressControl(label);
}

export async function openSystemEditor(systemOverrides = {}) {
  const app = await openSystemsList(systemOverrides);
  await pressSystemAction('Edit');
  return app;
}

/** Opens the editor for a first system and enters a valid name, host and login. */
export async function fillNewSystem() {
  const app = await openSystemsList({}, { systems: [] });
  await pressControl('Add system');
  await fillField('Name', 'Plant A');
  await fillField('Host', 'plant-a.local');
  await fillField('Username', OPERATOR_ACCOUNT.username);
  await fillField('Password', OPERATOR_ACCOUNT.password);
  return app;
}
