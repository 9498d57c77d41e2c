import { fetchFromDevServer } from '../../../dev/browser/fetchFromDevServer';
import { SCADA_PORT } from '../../../dev/ports';

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
});

afterEach(() => jest.restoreAllMocks());

test('a sample host is requested from the dev server', async () => {
  await fetchFromDevServer({ url: 'https://plant-a.local:443/scada', timeoutMs: 5000 });

  expect(fetch).toHaveBeenCalledWith(`http://localhost:${SCADA_PORT}/scada`, expect.anything());
});

test.each([
  ['https://other.test/', 'network'],
  ['https://untrusted.local:8443/', 'certificate'],
])('%s is a %s failure without a request', async (url, reason) => {
  expect(await fetchFromDevServer({ url, timeoutMs: 5000 })).toEqual({ type: 'failure', reason });
  expect(fetch).not.toHaveBeenCalled();
});
