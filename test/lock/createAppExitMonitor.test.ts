import { createAppExitMonitor, SYSTEM_UI_LAUNCH_TIMEOUT_MS, SYSTEM_UI_TIMEOUT_MS } from '@/lock/createAppExitMonitor';

import { createFakeAppLifecycle } from '../../dev/fakes/appLifecycle';

function startMonitor() {
  const lifecycle = createFakeAppLifecycle();
  const monitor = createAppExitMonitor(lifecycle);
  const onExit = jest.fn();
  monitor.subscribe(onExit);
  return { lifecycle, monitor, onExit };
}

function startMonitorWithOpenPicker() {
  const context = startMonitor();
  void context.monitor.trackSystemUi(() => new Promise(() => {}));
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('background is an exit', () => {
  const { lifecycle, onExit } = startMonitor();

  lifecycle.setState('background');

  expect(onExit).toHaveBeenCalledTimes(1);
});

test('inactive is not an exit', () => {
  const { lifecycle, onExit } = startMonitor();

  lifecycle.setState('inactive');
  lifecycle.setState('active');

  expect(onExit).not.toHaveBeenCalled();
});

test.each([
  [SYSTEM_UI_TIMEOUT_MS, 0],
  [SYSTEM_UI_TIMEOUT_MS + 1, 1],
])('a stay of %i ms in a picker counts as %i exits', (durationMs, expectedExitCount) => {
  const { lifecycle, onExit } = startMonitorWithOpenPicker();

  lifecycle.setState('background');
  jest.advanceTimersByTime(durationMs);
  lifecycle.setState('active');

  expect(onExit).toHaveBeenCalledTimes(expectedExitCount);
});

test('time during which the device sleeps counts towards the timeout', () => {
  const { lifecycle, onExit } = startMonitorWithOpenPicker();

  lifecycle.setState('background');
  jest.setSystemTime(Date.now() + SYSTEM_UI_TIMEOUT_MS + 1);
  lifecycle.setState('active');

  expect(onExit).toHaveBeenCalledTimes(1);
});

test('setting the wall clock back does not extend the timeout', () => {
  const { lifecycle, onExit } = startMonitorWithOpenPicker();
  const startTime = Date.now();

  lifecycle.setState('background');
  jest.advanceTimersByTime(SYSTEM_UI_TIMEOUT_MS + 1);
  jest.setSystemTime(startTime);
  lifecycle.setState('active');

  expect(onExit).toHaveBeenCalledTimes(1);
});

test('background after inactive, as on iOS, is an exit although a picker is open', () => {
  const { lifecycle, onExit } = startMonitorWithOpenPicker();

  lifecycle.setState('inactive');
  lifecycle.setState('background');

  expect(onExit).toHaveBeenCalledTimes(1);
});

test.each([
  ['resolved', () => Promise.resolve()],
  ['rejected', () => Promise.reject(new Error('No activity handles the intent'))],
])('background is an exit once the tracked call has %s', async (_outcome, openPicker) => {
  const { lifecycle, monitor, onExit } = startMonitor();
  await Promise.allSettled([monitor.trackSystemUi(openPicker)]);

  lifecycle.setState('background');

  expect(onExit).toHaveBeenCalledTimes(1);
});

test.each([
  [SYSTEM_UI_LAUNCH_TIMEOUT_MS, 0],
  [SYSTEM_UI_LAUNCH_TIMEOUT_MS + 1, 1],
])('background %i ms after a launch counts as %i exits', async (delayMs, expectedExitCount) => {
  const { lifecycle, monitor, onExit } = startMonitor();
  await monitor.trackSystemUiLaunch(async () => {});

  jest.advanceTimersByTime(delayMs);
  lifecycle.setState('background');

  expect(onExit).toHaveBeenCalledTimes(expectedExitCount);
});

test('the second background after one launch is an exit', async () => {
  const { lifecycle, monitor, onExit } = startMonitor();
  await monitor.trackSystemUiLaunch(async () => {});
  lifecycle.setState('background');
  lifecycle.setState('active');

  lifecycle.setState('background');

  expect(onExit).toHaveBeenCalledTimes(1);
});
