import { screen } from '@testing-library/react-native';

import { handleBasicRequest } from '../../utils/httpResponses';
import { pressControl } from '../../utils/interactions';
import { fillNewSystem, openSystemEditor } from '../../utils/systemScreens';

const SWITCH_LABEL = 'Confirm with fingerprint';

test('the switch is off for a new system', async () => {
  await fillNewSystem();

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
});

test('saving and testing a new protected system prompts once', async () => {
  const { services, getStoredSystem } = await fillNewSystem();
  services.http.handleRequest = handleBasicRequest;
  await pressControl(SWITCH_LABEL);

  await pressControl('Save');

  expect(getStoredSystem()).toMatchObject({ requiresBiometrics: true, status: 'reachable' });
  expect(services.biometrics.promptCount).toBe(1);
});

test('without an enrolled fingerprint, the switch stays off and says why', async () => {
  const { services } = await openSystemEditor();
  services.biometrics.availability = 'not_enrolled';

  await pressControl(SWITCH_LABEL);

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
  expect(screen.getByText('No fingerprint is set up on this device.')).toBeOnTheScreen();
});

test('a canceled prompt keeps the editor open', async () => {
  const { services } = await openSystemEditor({ requiresBiometrics: true });
  services.biometrics.promptResult = 'canceled';
  await pressControl(SWITCH_LABEL);

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a lockout is explained', async () => {
  const { services } = await openSystemEditor();
  services.biometrics.promptResult = 'lockout';
  await pressControl(SWITCH_LABEL);

  await pressControl('Save');

  expect(screen.getByText(/Too many tries with your fingerprint/)).toBeOnTheScreen();
});

test.each(['Save', 'Test'])('%s asks for the password again if its entry was invalidated', async (buttonLabel) => {
  const { services } = await openSystemEditor({ requiresBiometrics: true });
  services.http.handleRequest = handleBasicRequest;
  services.secureStore.invalidateProtectedEntries();
  await pressControl(SWITCH_LABEL);

  await pressControl(buttonLabel);

  expect(screen.getByText('Password needed again')).toBeOnTheScreen();
});
