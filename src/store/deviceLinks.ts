import { findRecord, patchRecord } from '@/utils/records';

import type { Store } from './createStore';

/** Deletes the private key of a link, then sets its state. */
export async function deactivateLink(store: Store, linkId: string, state: 'failed' | 'revoked'): Promise<void> {
  const keyRef = findRecord(store.getData().deviceLinks, linkId)?.keyRef;
  if (keyRef) await store.secrets.deleteSecret(keyRef);
  store.updateData(({ deviceLinks }) => ({ deviceLinks: patchRecord(deviceLinks, linkId, { state, keyRef: null }) }));
}

/** A link that is `pending` at app start was interrupted by the termination of the app. */
export async function failPendingLinks(store: Store): Promise<void> {
  const pendingLinks = store.getData().deviceLinks.filter(({ state }) => state === 'pending');
  for (const { id } of pendingLinks) await deactivateLink(store, id, 'failed');
}
