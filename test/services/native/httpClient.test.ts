import { fetch } from 'expo/fetch';

import { createNativeHttpClient } from '@/services/native/httpClient';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const fetchMock = fetch as jest.Mock;

function sendRequest(overrides = {}) {
  return createNativeHttpClient().sendGetRequest({ url: 'https://plant-a.local/scada', timeoutMs: 5000, ...overrides });
}

function getFetchOptions() {
  return fetchMock.mock.lastCall[1];
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockResolvedValue({ status: 401, headers: new Headers({ 'www-authenticate': 'Basic realm="HMI"' }) });
});

test('returns the status and the challenge of a response', async () => {
  expect(await sendRequest()).toEqual({ type: 'response', httpStatus: 401, authenticateHeader: 'Basic realm="HMI"' });
});

test('sends no cookies and follows no redirect', async () => {
  await sendRequest();

  expect(getFetchOptions()).toMatchObject({ credentials: 'omit', redirect: 'manual' });
});

test('an anonymous request has only the header that bypasses the cache', async () => {
  await sendRequest();

  expect(getFetchOptions().headers).toEqual({ 'Cache-Control': 'no-cache, no-store' });
});

test('sends `authorization` as a header', async () => {
  await sendRequest({ authorization: 'Basic YTpi' });

  expect(getFetchOptions().headers.Authorization).toBe('Basic YTpi');
});

test('aborts the download of the body', async () => {
  await sendRequest();

  expect(getFetchOptions().signal.aborted).toBe(true);
});

test('reports a timeout after timeoutMs', async () => {
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('fetch failed: Canceled'))),
      ),
  );

  const result = sendRequest({ timeoutMs: 5000 });
  jest.advanceTimersByTime(5000);

  expect(await result).toEqual({ type: 'failure', reason: 'timeout' });
});

test.each([
  ['javax.net.ssl.SSLHandshakeException: Trust anchor for certification path not found.', 'certificate'],
  ['javax.net.ssl.SSLPeerUnverifiedException: Hostname plant-a.local not verified', 'certificate'],
  ['The certificate for this server is invalid.', 'certificate'],
  ['Das Zertifikat für diesen Server ist ungültig.', 'certificate'],
  ['javax.net.ssl.SSLException: Unable to parse TLS packet header', 'network'],
  ['javax.net.ssl.SSLHandshakeException: Connection reset by peer', 'network'],
  ['java.net.UnknownHostException: Unable to resolve host "ssl.certificate.local"', 'network'],
  ['Could not connect to the server.', 'network'],
])('the error "%s" has the reason %s', async (message, reason) => {
  fetchMock.mockRejectedValue(new Error(`fetch failed: ${message}`));

  expect(await sendRequest()).toEqual({ type: 'failure', reason });
});
