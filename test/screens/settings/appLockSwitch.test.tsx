import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../utils/interactions';
import { openSettings } from './openSettings';

describe.each([false, true])('with appLock %s', (appLock) => {
  test('a successful prompt toggles the setting', async () => {
    const { getStoredData } = await openSettings({ appLock });

    await pressControl('App lock');

    expect(getStoredData().settings.appLock).toBe(!appLock);
  });

  test.each(['canceled', 'failed', 'lockout'] as const)('the prompt result %s keeps the setting', async (result) => {
    const { services, getStoredData } = await openSettings({ appLock });
    services.biometrics.promptResult = result;

    await pressControl('App lock');

    expect(getStoredData().settings.appLock).toBe(appLock);
  });

  test('the app switcher protection follows the setting', async () => {
    const { services } = await openSettings({ appLock });

    await pressControl('App lock');

    expect(services.lifecycle.isAppSwitcherProtected).toBe(!appLock);
  });

  test('without a screen lock, pressing the switch leaves the setting off', async () => {
    const { services, getStoredData } = await openSettings({ appLock });
    services.biometrics.hasScreenLock = false;

    await pressControl('App lock');

    expect(getStoredData().settings.appLock).toBe(false);
  });
});

test.each([
  [{ hasScreenLock: false }, 'Set a screen lock first'],
  [{ promptResult: 'lockout' }, /Too many tries/],
])('turning the lock on with biometrics %j says why it stays off', async (biometricsState, expectedText) => {
  const { services } = await openSettings();
  Object.assign(services.biometrics, biometricsState);

  await pressControl('App lock');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a double tap shows one prompt', async () => {
  const { services } = await openSettings();
  const appLockSwitch = screen.getByRole('switch', { name: 'App lock' });

  await act(async () => {
    fireEvent.press(appLockSwitch);
    fireEvent.press(appLockSwitch);
  });

  expect(services.biometrics.promptCount).toBe(1);
});
