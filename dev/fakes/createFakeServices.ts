import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './appLifecycle';
import { createFakeBluetooth, type FakeBluetooth } from './bluetooth';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeDiagnostics, type FakeDiagnostics } from './diagnostics';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHttpClient, type FakeHttpClient } from './httpClient';
import { createFakeImageProcessor, type FakeImageProcessor } from './imageProcessor';
import { createMemoryStorage } from './keyValueStorage';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeMaps, type FakeMaps } from './maps';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './networkMonitor';
import { createFakePickers, type FakePickers } from './pickers';
import { createFakePrinter, type FakePrinter } from './printer';
import { createScriptedSite, type ScriptedSite } from './scriptedSite';
import { createScriptedWebView } from './scriptedWebView';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createStoreFakes, type StoreFakes } from './storeFakes';

export type FakeServices = Services &
  StoreFakes & {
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
    /** What the scripted web view shows. */
    site: ScriptedSite;
  };

/** `disk` holds the state that persists across restarts: records, secrets, files and the stations' links. */
export function createFakeServices(disk: KeyValueStorage = createMemoryStorage()): FakeServices {
  const storeFakes = createStoreFakes(disk);
  const network = createFakeNetworkMonitor();
  const site = createScriptedSite(network);

  return {
    ...storeFakes,
    random: { getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    bluetooth: createFakeBluetooth(disk),
    network,
    lifecycle: createFakeAppLifecycle(),
    http: createFakeHttpClient(network),
    links: createFakeLinks(),
    files: createFakeFiles(disk),
    pickers: createFakePickers(),
    imageProcessor: createFakeImageProcessor(),
    sharing: createFakeSharing(),
    printer: createFakePrinter(),
    diagnostics: createFakeDiagnostics(storeFakes.storage),
    camera: createFakeCamera(),
    maps: createFakeMaps(),
    WebView: createScriptedWebView(site),
    site,
  };
}
