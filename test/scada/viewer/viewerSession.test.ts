import { createTestDevice, createTestSession, openTestSession, PAGE_DISPLAY } from '../../utils/createTestSession';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

async function terminateProcess(session) {
  session.handleEvent({ type: 'process_terminated' });
  session.attachDriver(session.driver);
  await jest.advanceTimersByTimeAsync(0);
}

async function followLink(session, path) {
  session.driver.followLink(`https://plant-a.local/scada/${path}`);
  await jest.advanceTimersByTimeAsync(5000);
}

test.each([
  ['no_answer', 'unreachable'],
  ['network', 'unreachable'],
  ['certificate', 'certificate'],
])('loadResult %s ends in the error %s', async (loadResult, error) => {
  const device = await createTestDevice();
  const session = createTestSession(device);
  device.site.loadResult = loadResult;

  await session.openPath();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(session.getDisplay()).toEqual({ type: 'error', error });
});

test('the previous page is covered while the next screen loads', async () => {
  const { session, site } = await openTestSession();
  site.loadResult = 'no_answer';

  await session.openPath('screens/filler');

  expect(session.getDisplay()).toEqual({ type: 'progress', step: 'connecting' });
});

test('a rejected password is not submitted after a restart', async () => {
  const device = await createTestDevice({ password: 'wrong' });
  await createTestSession(device).openPath();

  await createTestSession(device).openPath();

  expect(device.site.submissions).toHaveLength(1);
});

test('after a termination during a submission, the next start offers the button', async () => {
  const device = await createTestDevice();
  createTestSession(device).openUrl('https://plant-a.local/scada/', 'request');
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();

  const session = createTestSession(device);
  await session.openPath();

  expect(session.getDisplay()).toEqual({ type: 'page', loginNotice: 'outcome_unknown' });
  expect(device.site.submissions).toHaveLength(1);
});

test('confirmLogin submits a rejected password once more, and success clears auth_failed', async () => {
  const { session } = await openTestSession({ loginState: 'rejected', status: 'auth_failed' });

  session.confirmLogin();
  await jest.advanceTimersByTimeAsync(2000);

  expect(session.getSystem()).toMatchObject({ loginState: 'ready', status: 'reachable' });
});

test('a repeated confirmLogin submits once', async () => {
  const { session, site } = await openTestSession({ autoLogin: false, password: 'wrong' });

  session.confirmLogin();
  session.confirmLogin();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(site.submissions).toHaveLength(1);
});

test('nothing is submitted automatically if the submission cannot be recorded', async () => {
  const device = await createTestDevice();
  device.storage.isWriteFailing = true;

  await createTestSession(device).openPath();

  expect(device.site.submissions).toEqual([]);
});

test('after a fill command without an answer, the notice ends with the form', async () => {
  const device = await createTestDevice();
  const session = createTestSession(device);
  jest.spyOn(session.driver, 'runScript').mockImplementation(() => {});
  await session.openPath();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(session.getDisplay()).toEqual({ type: 'page', loginNotice: 'outcome_unknown' });

  device.site.login = 'none';
  await followLink(session, 'screens/boiler');

  expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
});

test('a link that is followed directly after the login is not undone', async () => {
  const session = createTestSession(await createTestDevice());
  session.openUrl('https://plant-a.local/scada/screens/boiler', 'request');
  await jest.advanceTimersByTimeAsync(500);

  await followLink(session, 'screens/filler');

  expect(session.state$.peek().page.url).toBe('https://plant-a.local/scada/screens/filler');
  expect(session.getSystem().loginState).toBe('ready');
});

test('a link into an area with HTTP authentication offers the login', async () => {
  const device = await createTestDevice();
  const session = createTestSession(device);
  device.site.login = 'none';
  await session.openPath();
  device.site.login = 'http';

  await followLink(session, 'service');

  expect(session.getDisplay()).toEqual({ type: 'error', error: 'http_login_required' });
});

test('reloadPage on a login page requests the screen before it', async () => {
  const { session, site } = await openTestSession();
  await followLink(session, 'login?expired=1');

  session.reloadPage();
  await jest.advanceTimersByTimeAsync(0);

  expect(site.requestedUrls.at(-1)).toMatch(/screens\/boiler$/);
});

test('a bookmarked screen is loaded again after its process terminates', async () => {
  const { session } = await openTestSession();

  await terminateProcess(session);

  expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
});

test('a second termination within a minute waits for Retry', async () => {
  const { session } = await openTestSession();
  await terminateProcess(session);

  await terminateProcess(session);

  expect(session.getDisplay()).toEqual({ type: 'error', error: 'crashed' });
});

test.each([
  ['https://other.example/', true],
  ['about:blank', true],
  ['tel:112', false],
  ['file:///data/app', false],
])('shouldStartLoad(%s) is %s', async (url, expected) => {
  const { session } = await openTestSession();

  expect(session.shouldStartLoad(url)).toBe(expected);
});

test('the screen after unloadPage opens without a new login', async () => {
  const { session, site } = await openTestSession();
  session.unloadPage();
  await jest.advanceTimersByTimeAsync(0);

  await session.openPath();

  expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
  expect(site.submissions).toHaveLength(1);
});

test('an unloaded page is not displayed as a live page', async () => {
  const { session } = await openTestSession();

  session.unloadPage();

  expect(session.getDisplay().type).toBe('stale');
});
