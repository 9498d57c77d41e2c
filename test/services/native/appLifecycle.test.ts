import * as ScreenCapture from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import { createNativeAppLifecycle } from '@/services/native/appLifecycle';

jest.mock('expo-screen-capture');

function createLifecycle(startTime?: number) {
  Object.assign(performance, { rnStartupTiming: { startTime } });
  return createNativeAppLifecycle();
}

test.each([
  [true, Platform.OS === 'ios' ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync'],
  [false, Platform.OS === 'ios' ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync'],
])('setAppSwitcherProtection(%s) calls %s', async (isEnabled, functionName) => {
  const libraryFunction = jest.mocked(ScreenCapture)[functionName].mockClear();

  await createLifecycle().setAppSwitcherProtection(isEnabled);

  expect(libraryFunction).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('setAppearance(%s) sets the color scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  createLifecycle().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

test('an uncaught error reaches the listener before the default handler', () => {
  const handleError = jest.fn();
  const error = new TypeError();
  ErrorUtils.setGlobalHandler((...args) => handleError('default', ...args));
  createLifecycle().subscribeToUncaughtErrors((...args) => handleError('listener', ...args));

  ErrorUtils.getGlobalHandler()(error, true);

  expect(handleError.mock.calls).toEqual([
    ['listener', error],
    ['default', error, true],
  ]);
});

test('consumeStartupDurationMs returns the time since the launch once', () => {
  const { consumeStartupDurationMs } = createLifecycle(1000);
  jest.spyOn(performance, 'now').mockReturnValueOnce(1450);

  expect([consumeStartupDurationMs(), consumeStartupDurationMs()]).toEqual([450, null]);
});

test('consumeStartupDurationMs returns null if the platform reports no launch time', () => {
  expect(createLifecycle().consumeStartupDurationMs()).toBeNull();
});
