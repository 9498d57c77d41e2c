import { recordTestResult, testConnection } from '@/scada/connectionTest';

import { createFakeHttpClient } from '../../dev/fakes/httpClient';
import { createFakeNetworkMonitor } from '../../dev/fakes/networkMonitor';
import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { createSystem } from '../../dev/fixtures/records';
import { createTestStore } from '../utils/createTestStore';
import { createHttpResponse, getSentCredentials, handleBasicRequest } from '../utils/httpResponses';

describe('testConnection', () => {
  async function runTest(
    handleRequest,
    passwordResult: object = { status: 'success', value: OPERATOR_ACCOUNT.password },
  ) {
    const http = Object.assign(createFakeHttpClient(createFakeNetworkMonitor()), { handleRequest });
    const readPassword = jest.fn().mockResolvedValue(passwordResult);
    const result = await testConnection(http, createSystem(), readPassword);
    return { result, requests: http.requests, readPassword };
  }

  test('sends one anonymous request to the base URL with a timeout of 5 s', async () => {
    const { requests } = await runTest(() => createHttpResponse(200));

    expect(requests).toEqual([{ url: 'https://plant-a.local/scada', timeoutMs: 5000, retriesAfterPrompt: true }]);
  });

  test('does not allow a retry of the request that holds the password', async () => {
    const { requests } = await runTest(handleBasicRequest);

    expect(requests[1]).not.toHaveProperty('retriesAfterPrompt');
  });

  test.each([
    [200, { status: 'reachable', reason: 'login_unchecked' }],
    [302, { status: 'reachable', reason: 'login_unchecked' }],
    [401, { status: 'auth_failed', reason: 'login_unsupported' }],
    [403, { status: 'auth_failed', reason: 'forbidden' }],
    [404, { status: 'unreachable', reason: 'not_found' }],
    [503, { status: 'unreachable', reason: 'server_error', httpStatus: 503 }],
  ])('status %d gives %j', async (httpStatus, expected) => {
    const { result } = await runTest(() => createHttpResponse(httpStatus));

    expect(result).toEqual(expected);
  });

  test.each(['timeout', 'network', 'certificate'])('a %s failure is unreachable', async (reason) => {
    const { result } = await runTest(() => ({ type: 'failure', reason }));

    expect(result).toEqual({ status: 'unreachable', reason });
  });

  test('an accepted Basic answer is reachable', async () => {
    const { result } = await runTest(handleBasicRequest);

    expect(result).toEqual({ status: 'reachable', reason: 'login_accepted' });
  });

  test('a refused Basic answer is a rejected login', async () => {
    const { result } = await runTest(handleBasicRequest, { status: 'success', value: 'wrong' });

    expect(result).toEqual({ status: 'auth_failed', reason: 'login_rejected' });
  });

  test('answers a Basic challenge once, with the password unchanged', async () => {
    const password = ' pä:ß"\\#</script>€%41';

    const { requests } = await runTest(handleBasicRequest, { status: 'success', value: password });

    expect(getSentCredentials(requests)).toEqual([`operator1:${password}`]);
  });

  test('a 403 for the Basic answer is not a rejected login', async () => {
    const { result } = await runTest((request) =>
      request.authorization ? createHttpResponse(403) : handleBasicRequest(request),
    );

    expect(result).toEqual({ status: 'auth_failed', reason: 'forbidden' });
  });

  test.each([
    ['missing', { status: 'auth_failed', reason: 'login_missing' }],
    ['canceled', { status: 'reachable', reason: 'login_unchecked' }],
  ])('a Basic challenge with a %s password read gives %j', async (status, expected) => {
    const { result } = await runTest(handleBasicRequest, { status });

    expect(result).toEqual(expected);
  });

  test('a Digest challenge is reachable with an unchecked login', async () => {
    const { result } = await runTest(() => createHttpResponse(401, 'Digest realm="HMI", nonce="1"'));

    expect(result).toEqual({ status: 'reachable', reason: 'login_unchecked' });
  });

  test.each([
    [200, 'Basic realm="HMI"'],
    [401, 'NTLM'],
    [401, 'Basic realm="HMI", Digest realm="HMI"'],
  ])('does not read the password for status %d with the challenge %s', async (httpStatus, header) => {
    const { readPassword } = await runTest(() => createHttpResponse(httpStatus, header));

    expect(readPassword).not.toHaveBeenCalled();
  });
});

describe('recordTestResult', () => {
  const REJECTED_STATE = { status: 'auth_failed', loginState: 'rejected' } as const;

  function recordResult(storedSystem, result, testedSystem = storedSystem) {
    const store = createTestStore({ systems: [storedSystem] });
    recordTestResult(store, testedSystem, result);
    return store.getData().systems[0];
  }

  test('a rejected login suspends auto-login', () => {
    expect(recordResult(createSystem(), { status: 'auth_failed', reason: 'login_rejected' })).toMatchObject(
      REJECTED_STATE,
    );
  });

  test('a 403 does not suspend auto-login', () => {
    const system = recordResult(createSystem(), { status: 'auth_failed', reason: 'forbidden' });

    expect(system).toMatchObject({ status: 'auth_failed', loginState: 'ready' });
  });

  test('an accepted login clears a rejection', () => {
    const system = recordResult(createSystem(REJECTED_STATE), { status: 'reachable', reason: 'login_accepted' });

    expect(system).toMatchObject({ status: 'reachable', loginState: 'ready', usesHttpAuthentication: true });
  });

  test.each([
    { status: 'reachable', reason: 'login_unchecked' },
    { status: 'unreachable', reason: 'network' },
  ])('$reason does not clear a rejection', (result) => {
    expect(recordResult(createSystem(REJECTED_STATE), result)).toMatchObject(REJECTED_STATE);
  });

  test.each([{ profileId: 'edited' }, { virtualFolder: 'edited' }])(
    'ignores a result after the change %j',
    (changes) => {
      const editedSystem = createSystem(changes);

      expect(recordResult(editedSystem, { status: 'auth_failed', reason: 'login_rejected' }, createSystem())).toEqual(
        editedSystem,
      );
    },
  );
});
