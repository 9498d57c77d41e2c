import type { Store } from './createStore';
import type { AppData } from './schemas/appData';

function getReferencedSecretRefs({ systems, deviceLinks }: AppData): string[] {
  const secretRefs = [...systems.map(({ secretRef }) => secretRef), ...deviceLinks.map(({ keyRef }) => keyRef)];
  return secretRefs.filter((secretRef) => secretRef !== null);
}

/** iOS keeps the entries of an earlier installation, and a replaced secret remains if its deletion failed. */
export async function deleteUnreferencedSecrets(store: Store): Promise<void> {
  // The unreadable records can still refer to any of them.
  if (store.loadStatus === 'unreadable') return;
  for (const secretRef of await store.secrets.listSecretRefs()) {
    if (!getReferencedSecretRefs(store.getData()).includes(secretRef)) await store.secrets.deleteSecret(secretRef);
  }
}

export async function deleteAllSecrets(store: Store): Promise<void> {
  // Android discards an entry that it cannot decrypt, and that entry can be the index.
  const secretRefs = new Set([...(await store.secrets.listSecretRefs()), ...getReferencedSecretRefs(store.getData())]);
  for (const secretRef of secretRefs) await store.secrets.deleteSecret(secretRef);
}
