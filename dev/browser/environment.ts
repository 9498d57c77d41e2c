import { LogBox } from 'react-native';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { DevEnvironment } from '../DevEnvironment';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { fetchFromDevServer } from './fetchFromDevServer';
import { connectDownloads, connectFileInput } from './fileDialogs';
import { IframeWebView } from './IframeWebView';
import { connectPrintDialog } from './printDialog';

const BIOMETRIC_PROMPT_DURATION_MS = 600;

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
  services.WebView = IframeWebView;
  services.http.handleRequest = fetchFromDevServer;
  services.biometrics.promptDurationMs = BIOMETRIC_PROMPT_DURATION_MS;
  connectFileInput(services);
  connectDownloads(services);
  connectPrintDialog(services);

  globalThis.fakes = services;
  return { services, fakes: services, disk };
}
