import { createIndexedSecureStore } from '@/store/indexedSecureStore';

import type { DevEnvironment } from './DevEnvironment';
import { installSampleData } from './fixtures/sampleData';

const INITIAL_DATA_KEY = 'dev.initial-data';

export type InitialData = 'sample' | 'empty';

export async function resetInstallation(environment: DevEnvironment, initialData: InitialData): Promise<void> {
  const { services, disk } = environment;
  const secrets = createIndexedSecureStore(services.secureStore);

  for (const secretRef of await secrets.listSecretRefs()) await secrets.deleteSecret(secretRef);
  for (const key of services.storage.getAllKeys()) services.storage.removeKey(key);
  for (const key of disk.getAllKeys()) disk.removeKey(key);
  services.files.deleteAllFiles();

  if (initialData === 'sample') await installSampleData(environment);
  disk.setString(INITIAL_DATA_KEY, initialData);
}

/** Installs the sample data on the first start of the dev entry. */
export async function prepareInstallation(environment: DevEnvironment): Promise<void> {
  if (environment.disk.getString(INITIAL_DATA_KEY) === undefined) await resetInstallation(environment, 'sample');
}
