import * as SplashScreen from 'expo-splash-screen';

import { createIndexedSecureStore } from '@/store/indexedSecureStore';
import { DEFAULT_SETTINGS } from '@/store/schemas/settings';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDeviceLink, createSystem } from '../../dev/fixtures/records';
import { renderApp } from '../utils/renderApp';

jest.mock('expo-splash-screen');

test('a start hides the splash screen', async () => {
  jest.mocked(SplashScreen.hide).mockClear();

  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('a start sends one app_start timing by default', async () => {
  const { services } = await renderApp();

  expect(services.diagnostics.sentEvents).toEqual([
    { type: 'timing', operation: 'app_start', durationMs: expect.any(Number) },
  ]);
});

test('an uncaught error sends a crash event without the error message', async () => {
  const { services } = await renderApp();

  services.lifecycle.emitUncaughtError(new RangeError('No record has host plant-a.local'));

  expect(services.diagnostics.sentEvents.at(-1)).toEqual({
    type: 'crash',
    source: 'global_handler',
    errorKind: 'range',
  });
});

test('no event is sent while diagnostics are off', async () => {
  const { services } = await renderApp({ data: { settings: { ...DEFAULT_SETTINGS, diagnosticsEnabled: false } } });

  services.lifecycle.emitUncaughtError(new TypeError());

  expect(services.diagnostics.sentEvents).toEqual([]);
});

test('a first run deletes the secrets of an earlier installation', async () => {
  const services = createFakeServices();
  await createIndexedSecureStore(services.secureStore).writeSecret('password', 'boiler-room-42');

  await renderApp({ services });

  expect(services.secureStore.plainEntries.getAllKeys()).toEqual([]);
});

test('a start fails a link that was pending when the app terminated', async () => {
  const data = { systems: [createSystem()], deviceLinks: [createDeviceLink({ state: 'pending' })] };

  const { getStoredData } = await renderApp({ data });

  expect(getStoredData().deviceLinks).toMatchObject([{ state: 'failed', keyRef: null }]);
});
