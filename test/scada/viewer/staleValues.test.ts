import { createTestDevice, createTestSession, openTestSession, PAGE_DISPLAY } from '../../utils/createTestSession';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const NETWORK_FAILURE = { type: 'failure', reason: 'network' };

function createResponse(httpStatus = 200) {
  return { type: 'response', httpStatus, authenticateHeader: null };
}

function failAfterTimeout({ timeoutMs }) {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs, { type: 'failure', reason: 'timeout' }));
}

test('a server that stops answering right after a heartbeat is detected within 15 s', async () => {
  const { session, http } = await openTestSession();
  await jest.advanceTimersByTimeAsync(3000);
  const lastContactAt = Date.now();

  http.handleRequest = failAfterTimeout;
  await jest.advanceTimersByTimeAsync(15_000);

  expect(session.getDisplay()).toEqual({ type: 'stale', lastContactAt });
});

test('a lost network makes the page stale at once', async () => {
  const { session, network } = await openTestSession();

  network.setOnline(false);

  expect(session.getDisplay().type).toBe('stale');
});

test('a single failed heartbeat is not a loss', async () => {
  const { session, http } = await openTestSession({}, 'not-bookmarked');

  http.handleRequest = jest.fn(createResponse).mockReturnValueOnce(NETWORK_FAILURE);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
});

test('status 500 counts as contact', async () => {
  const { session, http } = await openTestSession();

  http.handleRequest = () => createResponse(500);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
});

test('the heartbeat requests the base URL without credentials', async () => {
  const { http } = await openTestSession();

  expect(http.requests).toEqual([{ url: 'https://plant-a.local:443/scada', timeoutMs: 4000 }]);
});

test('a bookmarked screen reloads when contact returns', async () => {
  const { session, network, site } = await openTestSession();
  network.setOnline(false);

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(site.requestedUrls).toHaveLength(2);
  expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
});

test('a page that the user navigated to stays stale when contact returns', async () => {
  const { session, network } = await openTestSession();
  session.driver.followLink('https://plant-a.local/scada/pump?command=start');
  await jest.advanceTimersByTimeAsync(0);
  network.setOnline(false);

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(session.getDisplay().type).toBe('stale');
});

test('a hidden page sends no heartbeat', async () => {
  const { session, http } = await openTestSession();

  session.setVisible(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(http.requests).toHaveLength(1);
});

test('a page that becomes visible is dimmed until the server answers', async () => {
  const { session } = await openTestSession();
  session.setVisible(false);

  session.setVisible(true);

  expect(session.getDisplay().type).toBe('verifying');
  await jest.advanceTimersByTimeAsync(0);
  expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
});

test('a bookmarked screen that was hidden for 3 minutes is loaded again', async () => {
  const { session, site } = await openTestSession();
  session.setVisible(false);
  await jest.advanceTimersByTimeAsync(180_000);

  session.setVisible(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(site.requestedUrls).toHaveLength(2);
});

describe('if the app is denied the local network', () => {
  async function openBlockedSession() {
    const device = await createTestDevice();
    device.http.handleRequest = () => NETWORK_FAILURE;
    const session = createTestSession(device);
    await session.openPath();
    return { session, site: device.site };
  }

  test('the page stays usable while it reaches the server', async () => {
    const { session } = await openBlockedSession();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(session.getDisplay()).toEqual(PAGE_DISPLAY);
  });

  test('a lost server is detected from inside the page', async () => {
    const { session, site } = await openBlockedSession();

    site.loadResult = 'network';
    await jest.advanceTimersByTimeAsync(15_000);

    expect(session.getDisplay().type).toBe('stale');
  });
});
