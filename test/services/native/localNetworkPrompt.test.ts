import { retryAfterLocalNetworkPrompt } from '@/services/native/localNetworkPrompt';

import { createFakeAppLifecycle } from '../../../dev/fakes/appLifecycle';
import { createHttpResponse } from '../../utils/httpResponses';

const NETWORK_FAILURE = { type: 'failure', reason: 'network' };

/** Every request but the first succeeds. */
function startRequest({ firstResult = NETWORK_FAILURE, retriesAfterPrompt = true } = {}) {
  const lifecycle = createFakeAppLifecycle();
  const sendGetRequest = jest.fn().mockResolvedValueOnce(firstResult).mockResolvedValue(createHttpResponse(200));
  const request = { url: 'https://plant-a.local/scada', timeoutMs: 5000, retriesAfterPrompt };
  const result = retryAfterLocalNetworkPrompt({ sendGetRequest }, lifecycle).sendGetRequest(request);
  return { lifecycle, sendGetRequest, result };
}

async function showPrompt(lifecycle) {
  await jest.advanceTimersByTimeAsync(300);
  lifecycle.setState('inactive');
  await jest.advanceTimersByTimeAsync(20_000);
}

beforeEach(() => jest.useFakeTimers());

test('a request that failed before the prompt appeared is repeated after the prompt', async () => {
  const { lifecycle, result } = startRequest();
  await showPrompt(lifecycle);

  lifecycle.setState('active');

  expect(await result).toEqual(createHttpResponse(200));
});

test('a failed request is not repeated while the prompt is open', async () => {
  const { lifecycle, sendGetRequest } = startRequest();

  await showPrompt(lifecycle);

  expect(sendGetRequest).toHaveBeenCalledTimes(1);
});

test('a failure without a prompt is final', async () => {
  const { result } = startRequest();

  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toEqual(NETWORK_FAILURE);
});

test('a failure without retriesAfterPrompt is final', async () => {
  const { lifecycle, result } = startRequest({ retriesAfterPrompt: false });

  await showPrompt(lifecycle);

  expect(await result).toEqual(NETWORK_FAILURE);
});

test('a response during a prompt is final', async () => {
  const { lifecycle, result } = startRequest({ firstResult: createHttpResponse(401) });

  lifecycle.setState('inactive');

  expect(await result).toEqual(createHttpResponse(401));
});
