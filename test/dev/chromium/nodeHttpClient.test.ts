import type { AddressInfo } from 'node:net';

import { createNodeHttpClient } from '../../../dev/chromium/nodeHttpClient';
import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import { type ScadaServer, startScadaServer } from '../../../dev/scada-server/startScadaServer';
import { startSelfSignedServer } from '../../utils/startSelfSignedServer';

let server: ScadaServer;

beforeEach(async () => {
  server = await startScadaServer();
});

afterEach(() => server.close());

function sendGetRequest(url, options = {}) {
  return createNodeHttpClient().sendGetRequest({ url, timeoutMs: 30_000, ...options });
}

test('a redirect is not followed', async () => {
  const result = await sendGetRequest(`${server.origin}/scada`);

  expect(result).toEqual({ type: 'response', httpStatus: 302, authenticateHeader: null });
});

test('a challenge is returned in authenticateHeader', async () => {
  const result = await sendGetRequest(`${server.origin}/basic`);

  expect(result).toMatchObject({ httpStatus: 401, authenticateHeader: expect.stringMatching(/^Basic /) });
});

test('authorization is sent as a header', async () => {
  const authorization = `Basic ${btoa(`${OPERATOR_ACCOUNT.username}:${OPERATOR_ACCOUNT.password}`)}`;

  expect(await sendGetRequest(`${server.origin}/basic`, { authorization })).toMatchObject({ httpStatus: 200 });
});

test('a response after timeoutMs is a timeout', async () => {
  const result = await sendGetRequest(`${server.origin}/delay/600000`, { timeoutMs: 20 });

  expect(result).toEqual({ type: 'failure', reason: 'timeout' });
});

test('a stopped server is a network failure', async () => {
  await server.close();

  expect(await sendGetRequest(server.origin)).toEqual({ type: 'failure', reason: 'network' });
});

test('an invalid URL is a network failure', async () => {
  expect(await sendGetRequest('http://')).toEqual({ type: 'failure', reason: 'network' });
});

test('a self-signed certificate is a certificate failure', async () => {
  const httpsServer = await startSelfSignedServer();

  const result = await sendGetRequest(`https://127.0.0.1:${(httpsServer.address() as AddressInfo).port}`);
  httpsServer.close();

  expect(result).toEqual({ type: 'failure', reason: 'certificate' });
});
