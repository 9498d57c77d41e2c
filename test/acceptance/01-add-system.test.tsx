import { screen } from '@testing-library/react-native';

import { createNodeHttpClient } from '../../dev/chromium/nodeHttpClient';
import { toServerUrl } from '../../dev/scada-server/sampleHosts';
import { startScadaServer } from '../../dev/scada-server/startScadaServer';
import { fillField, pressControl } from '../utils/interactions';
import { renderApp } from '../utils/renderApp';

let server;

beforeAll(async () => {
  jest.useRealTimers();
  server = await startScadaServer();
});

afterAll(() => server.close());

async function enterFirstSystem() {
  const { services } = await renderApp();
  services.http.handleRequest = (request) => {
    const url = toServerUrl(request.url, server.origin);
    return url ? createNodeHttpClient().sendGetRequest({ ...request, url }) : { type: 'failure', reason: 'network' };
  };
  await pressControl('Add system');
  await fillField('Name', 'Plant A');
  await fillField('Host', 'plant-a.local');
  await fillField('Port', '443');
  await fillField('Virtual folder', '/scada/');
}

test('a system added to a fresh install appears in the list as reachable', async () => {
  await enterFirstSystem();

  await pressControl('Save');

  expect(await screen.findByText('plant-a.local/scada')).toBeOnTheScreen();
  expect(await screen.findByText('Reachable')).toBeOnTheScreen();
});

test('Test in the editor reaches the base URL', async () => {
  await enterFirstSystem();

  await pressControl('Test');

  expect(await screen.findByText('Reachable')).toBeOnTheScreen();
  expect(screen.getByText('https://plant-a.local:443/scada')).toBeOnTheScreen();
});
