import { Platform } from 'react-native';

import { createDiagnosticsLog } from '@/diagnostics/createDiagnosticsLog';

import type { Services } from '../Services';
import { createNativeAppLifecycle } from './appLifecycle';
import { createNativeBiometrics } from './biometrics';
import { createNativeBluetooth } from './bluetooth';
import { createNativeCamera } from './camera';
import { createNativeFiles } from './files';
import { createNativeHttpClient } from './httpClient';
import { createNativeImageProcessor } from './imageProcessor';
import { createNativeKeyValueStorage } from './keyValueStorage';
import { createNativeLinks } from './links';
import { retryAfterLocalNetworkPrompt } from './localNetworkPrompt';
import { createNativeMaps } from './maps';
import { NativeWebView } from './NativeWebView';
import { createNativeNetworkMonitor } from './networkMonitor';
import { createNativePickers } from './pickers';
import { createNativePrinter } from './printer';
import { createNativeRandomSource } from './randomSource';
import { createNativeSecureStore } from './secureStore';
import { createNativeSharing } from './sharing';

export function createNativeServices(): Services {
  const storage = createNativeKeyValueStorage('walkdown');
  const lifecycle = createNativeAppLifecycle();
  const http = createNativeHttpClient();

  return {
    storage,
    secureStore: createNativeSecureStore(),
    biometrics: createNativeBiometrics(),
    random: createNativeRandomSource(),
    bluetooth: createNativeBluetooth(),
    network: createNativeNetworkMonitor(),
    lifecycle,
    http: Platform.OS === 'ios' ? retryAfterLocalNetworkPrompt(http, lifecycle) : http,
    links: createNativeLinks(),
    files: createNativeFiles(),
    pickers: createNativePickers(),
    imageProcessor: createNativeImageProcessor(),
    sharing: createNativeSharing(),
    printer: createNativePrinter(),
    // There is no backend: events stay on the device until the user shares the log.
    diagnostics: createDiagnosticsLog(storage),
    camera: createNativeCamera(),
    maps: createNativeMaps(),
    WebView: NativeWebView,
  };
}
