import { createAppExitMonitor, SYSTEM_UI_TIMEOUT_MS } from '@/lock/createAppExitMonitor';
import { createAppLock } from '@/lock/createAppLock';
import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createFakeAppLifecycle } from '../../dev/fakes/appLifecycle';
import { createFakeBiometrics } from '../../dev/fakes/biometrics';
import { createTestStore } from '../utils/createTestStore';

const PROMPT = { promptMessage: 'Unlock Walkdown', cancelLabel: 'Cancel' };

function createTestLock(biometricsState = {}, isEnabled = true) {
  const store = createTestStore({ settings: { ...DEFAULT_SETTINGS, appLock: isEnabled } });
  const biometrics = Object.assign(createFakeBiometrics(), biometricsState);
  const lifecycle = createFakeAppLifecycle();
  const exitMonitor = createAppExitMonitor(lifecycle);
  const appLock = createAppLock(store, biometrics, exitMonitor);
  exitMonitor.subscribe(appLock.lockApp);
  return { appLock, biometrics, lifecycle, exitMonitor };
}

afterEach(() => jest.useRealTimers());

test('the initial state is prompt_required while the setting is on', () => {
  expect(createTestLock().appLock.getState()).toBe('prompt_required');
});

test('lockApp has no effect while the setting is off', () => {
  const { appLock } = createTestLock({}, false);

  appLock.lockApp();

  expect(appLock.getState()).toBe('unlocked');
});

test.each([
  ['success', 'unlocked'],
  ['canceled', 'canceled'],
  ['failed', 'failed'],
  ['lockout', 'lockout'],
])('the prompt result %s sets the state to %s', async (promptResult, expectedState) => {
  const { appLock } = createTestLock({ promptResult });

  await appLock.unlockApp(PROMPT);

  expect(appLock.getState()).toBe(expectedState);
});

test('concurrent calls to unlockApp show one prompt', async () => {
  const { appLock, biometrics } = createTestLock();

  await Promise.all([appLock.unlockApp(PROMPT), appLock.unlockApp(PROMPT)]);

  expect(biometrics.promptCount).toBe(1);
});

test('a success that arrives after the user left the app does not unlock it', async () => {
  const { appLock, biometrics, lifecycle, exitMonitor } = createTestLock({ promptResult: 'pending' });
  const attempt = exitMonitor.trackSystemUi(() => appLock.unlockApp(PROMPT));

  lifecycle.setState('inactive');
  lifecycle.setState('background');
  biometrics.resolvePrompt('success');
  await attempt;

  expect(appLock.getState()).toBe('prompt_required');
});

test('a passcode entry that outlasts the system UI timeout unlocks the app', async () => {
  jest.useFakeTimers();
  const { appLock, biometrics, lifecycle, exitMonitor } = createTestLock({ promptResult: 'pending' });
  const attempt = exitMonitor.trackSystemUi(() => appLock.unlockApp(PROMPT));

  lifecycle.setState('background');
  jest.advanceTimersByTime(SYSTEM_UI_TIMEOUT_MS + 1);
  biometrics.resolvePrompt('success');
  await attempt;
  lifecycle.setState('active');

  expect(appLock.getState()).toBe('unlocked');
});

test('without a screen lock, the first attempt reports no_screen_lock', async () => {
  const { appLock } = createTestLock({ hasScreenLock: false });

  await appLock.unlockApp(PROMPT);

  expect(appLock.getState()).toBe('no_screen_lock');
});

test('a screen lock that is set after no_screen_lock is enforced again', async () => {
  const { appLock, biometrics } = createTestLock({ hasScreenLock: false, promptResult: 'canceled' });
  await appLock.unlockApp(PROMPT);
  biometrics.hasScreenLock = true;

  await appLock.unlockApp(PROMPT);

  expect(appLock.getState()).toBe('canceled');
});
