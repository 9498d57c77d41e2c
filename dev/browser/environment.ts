import { LogBox } from 'react-native';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { DevEnvironment } from '../DevEnvironment';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

declare global {
  /** Lets the browser console and Playwright operate the fakes. */
  var fakes: FakeServices;
}

const disk: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  removeKey: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

/** In a browser: a fake for every service. */
export function createBrowserEnvironment(): DevEnvironment {
  LogBox.ignoreLogs(['BackHandler is not supported on web']);

  const services = createFakeServices(disk);
  globalThis.fakes = services;
  return { services, fakes: services, disk };
}
