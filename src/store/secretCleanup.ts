import type { Store } from './createStore';
import type { AppData } from './schemas/appData';

function getReferencedSecretRefs({ systems, deviceLinks }: AppData): string[] {
  const secretRefs = [...systems.map(({ secretRef }) => secretRef), ...deviceLinks.map(({ keyRef }) => keyRef)];
  return secretRefs.filter((secretRef) => secretRef !== null);
}

/** iOS keeps the secure store's entries when the app is uninstalled. */
export async function deleteSecretsOfEarlierInstallation(store: Store): Promise<void> {
  if (store.loadStatus !== 'first_run') return;
  for (const secretRef of await store.secrets.listSecretRefs()) {
    if (!getReferencedSecretRefs(store.getData()).includes(secretRef)) await store.secrets.deleteSecret(secretRef);
  }
}

export async function deleteAllSecrets(store: Store): Promise<void> {
  // Android discards an entry that it cannot decrypt, and that entry can be the index.
  const secretRefs = new Set([...(await store.secrets.listSecretRefs()), ...getReferencedSecretRefs(store.getData())]);
  for (const secretRef of secretRefs) await store.secrets.deleteSecret(secretRef);
}
