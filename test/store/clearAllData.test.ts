import { clearAllData } from '@/store/clearAllData';
import { DATA_KEY } from '@/store/persistence';
import { createEmptyAppData } from '@/store/schemas/appData';
import { DEFAULT_SETTINGS } from '@/store/schemas/settings';
import { StorageWriteError } from '@/store/StorageWriteError';

import { createFakeDiagnostics } from '../../dev/fakes/diagnostics';
import { createFakeFiles } from '../../dev/fakes/files';
import { createMemoryStorage } from '../../dev/fakes/keyValueStorage';
import { installData } from '../../dev/fixtures/installData';
import { createBookmark, createDeviceLink, createLayout, createSystem } from '../../dev/fixtures/records';
import { createStoreFakes } from '../utils/createTestStore';

async function createUsedInstallation() {
  const fakes = createStoreFakes();
  const files = createFakeFiles(createMemoryStorage());
  const services = { ...fakes, files, diagnostics: createFakeDiagnostics(fakes.storage) };
  services.storage.setString(DATA_KEY, 'an unreadable value that the next write preserves');
  const store = await installData(services, {
    systems: [createSystem()],
    bookmarks: [createBookmark()],
    layouts: [createLayout({ imageUri: 'floor.png' })],
    deviceLinks: [createDeviceLink({ keyRef: 'link-key' })],
    settings: { ...DEFAULT_SETTINGS, appLock: true, language: 'de' },
  });
  await store.secrets.writeProtectedSecret('link-key', '00ff', 'Confirm');
  await store.secrets.writeSecret('unreferenced', 'pump-hall-17');
  await files.writeImageBase64('floor.png', 'AAAA');
  files.hasCachedTiles = true;
  services.diagnostics.send({ type: 'timing', operation: 'app_start', durationMs: 400 });
  return { store, services };
}

async function clearUsedInstallation() {
  const { store, services } = await createUsedInstallation();
  await clearAllData(store, services);
  return { store, ...services };
}

test('the data equals that of a first run', async () => {
  const { store } = await clearUsedInstallation();

  expect(store.getData()).toEqual(createEmptyAppData());
});

test('no key remains in the storage', async () => {
  const { storage } = await clearUsedInstallation();

  expect(storage.getAllKeys()).toEqual([]);
});

test('no entry remains in the secure store', async () => {
  const { secureStore } = await clearUsedInstallation();

  expect(secureStore.plainEntries.getAllKeys()).toEqual([]);
  expect(secureStore.protectedEntries.getAllKeys()).toEqual([]);
});

test('no file remains', async () => {
  const { files } = await clearUsedInstallation();

  expect(files.images.getAllKeys()).toEqual([]);
  expect(files.hasCachedTiles).toBe(false);
});

test('a secret that cannot be deleted rejects and leaves the records', async () => {
  const { store, services } = await createUsedInstallation();
  jest.spyOn(services.secureStore, 'deleteSecret').mockRejectedValue(new Error('Keystore error'));

  await expect(clearAllData(store, services)).rejects.toThrow(StorageWriteError);

  expect(store.getData().systems).toHaveLength(1);
});
