import { act, screen } from '@testing-library/react-native';

import { createDeepLink } from '@/bookmarks/deepLinks';
import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createSystem } from '../../../dev/fixtures/records';
import { pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';

const TITLE = 'Walkdown ran into a problem';

/** The log screen reads the log while it renders, so an error there is a render error. */
async function causeRenderError(services) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const readLog = jest.spyOn(services.diagnostics, 'readLog').mockImplementation(() => {
    throw new TypeError('Cannot load https://plant-a.local for operator1');
  });
  await pressControl('Settings', 'tab');
  await pressControl('Diagnostics log');
  readLog.mockRestore();
  jest.mocked(console.error).mockRestore();
}

async function renderCrashedApp(settings = {}) {
  const { services } = await renderApp({ data: { settings: { ...DEFAULT_SETTINGS, ...settings } } });
  await causeRenderError(services);
  return services;
}

test('a render error shows the recovery screen', async () => {
  await renderCrashedApp();

  expect(screen.getByText(TITLE)).toBeVisible();
});

test('a render error sends one crash event without the error message', async () => {
  const { diagnostics } = await renderCrashedApp();

  expect(diagnostics.sentEvents.filter(({ type }) => type === 'crash')).toEqual([
    { type: 'crash', source: 'error_boundary', errorKind: 'type' },
  ]);
});

test('a render error sends nothing while diagnostics are off', async () => {
  const { diagnostics } = await renderCrashedApp({ diagnosticsEnabled: false });

  expect(diagnostics.sentEvents).toEqual([]);
});

test('Restart Walkdown returns to Home', async () => {
  await renderCrashedApp();

  await pressControl('Restart Walkdown');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('Restart Walkdown does not open the launch URL again', async () => {
  const services = createFakeServices();
  services.links.initialUrl = createDeepLink({ systemId: 'plant-a', path: 'screens/boiler' });
  await renderApp({ services, data: { systems: [createSystem()] } });
  await pressControl('Cancel');
  await causeRenderError(services);

  await pressControl('Restart Walkdown');

  expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
});

test('Share log shares a log that contains the crash', async () => {
  const { sharing } = await renderCrashedApp();

  await pressControl('Share log');

  expect(JSON.parse(sharing.sharedFiles[0].content).entries[0].event.type).toBe('crash');
});

test('the app lock still works after a render error', async () => {
  const { lifecycle } = await renderCrashedApp({ appLock: true });

  await act(async () => lifecycle.setState('background'));

  expect(screen.getByText('Walkdown is locked')).toBeVisible();
});
