import { screen } from '@testing-library/react-native';

import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import { fillField, pressControl } from '../../utils/interactions';
import { openSystemEditor, openSystemsList, pressSystemAction } from '../../utils/systemScreens';

async function openEditorFromViewer() {
  const app = await openSystemsList({ requiresBiometrics: true });
  app.services.secureStore.invalidateProtectedEntries();
  await pressSystemAction('Open start page');
  await pressControl('Enter password');
  return app;
}

test('explains why the password is needed again', async () => {
  await openEditorFromViewer();

  expect(screen.getByText(/The saved password can no longer be read/)).toBeOnTheScreen();
});

test('focuses the password field', async () => {
  await openEditorFromViewer();

  expect(screen.getByLabelText('Password')).toHaveProp('autoFocus', true);
});

test('Save returns to the Viewer, which loads the screen', async () => {
  const { services } = await openEditorFromViewer();
  await fillField('Password', OPERATOR_ACCOUNT.password);

  await pressControl('Save');

  expect(screen.queryByRole('tab', { name: 'Systems' })).toBeNull();
  expect(services.site.requestedUrls).toContain('https://plant-a.local:443/scada/');
});

test('explains a rejected login', async () => {
  await openSystemEditor({ status: 'auth_failed', loginState: 'rejected' });

  expect(screen.getByText('The server refused this login')).toBeOnTheScreen();
});
