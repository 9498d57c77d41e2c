import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './appLifecycle';
import { createFakeBiometrics, type FakeBiometrics } from './biometrics';
import { createFakeBluetooth, type FakeBluetooth } from './bluetooth';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeDiagnostics, type FakeDiagnostics } from './diagnostics';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHttpClient, type FakeHttpClient } from './httpClient';
import { createFakeImageProcessor, type FakeImageProcessor } from './imageProcessor';
import { createFakeKeyValueStorage, createMemoryStorage, type FakeKeyValueStorage } from './keyValueStorage';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeMaps, type FakeMaps } from './maps';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './networkMonitor';
import { createFakePickers, type FakePickers } from './pickers';
import { createFakePrinter, type FakePrinter } from './printer';
import { createFakeSecureStore, type FakeSecureStore } from './secureStore';
import { createFakeSharing, type FakeSharing } from './sharing';

export type FakeServices = Services & {
  storage: FakeKeyValueStorage;
  secureStore: FakeSecureStore;
  biometrics: FakeBiometrics;
  bluetooth: FakeBluetooth;
  network: FakeNetworkMonitor;
  lifecycle: FakeAppLifecycle;
  http: FakeHttpClient;
  links: FakeLinks;
  files: FakeFiles;
  pickers: FakePickers;
  imageProcessor: FakeImageProcessor;
  sharing: FakeSharing;
  printer: FakePrinter;
  diagnostics: FakeDiagnostics;
  camera: FakeCamera;
  maps: FakeMaps;
};

/** `disk` holds the state that survives a restart: records, secrets, files and the stations' links. */
export function createFakeServices(disk: KeyValueStorage = createMemoryStorage()): FakeServices {
  const storage = createFakeKeyValueStorage(disk, 'storage.');
  const biometrics = createFakeBiometrics();
  const network = createFakeNetworkMonitor();
  const files = createFakeFiles(disk);

  return {
    storage,
    secureStore: createFakeSecureStore(disk, biometrics),
    biometrics,
    random: { getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    bluetooth: createFakeBluetooth(disk),
    network,
    lifecycle: createFakeAppLifecycle(),
    http: createFakeHttpClient(network),
    links: createFakeLinks(),
    files,
    pickers: createFakePickers(),
    imageProcessor: createFakeImageProcessor(files),
    sharing: createFakeSharing(),
    printer: createFakePrinter(),
    diagnostics: createFakeDiagnostics(storage),
    camera: createFakeCamera(),
    maps: createFakeMaps(),
    WebView: () => null,
  };
}
