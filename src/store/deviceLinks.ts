import { createId } from '@/utils/createId';
import { findRecord, patchRecord, upsertRecord } from '@/utils/records';

import type { Store } from './createStore';
import type { AppData } from './schemas/appData';
import type { DeviceLink } from './schemas/deviceLink';

type LinkInput = Omit<DeviceLink, 'id' | 'keyRef' | 'state' | 'linkedAt'>;

async function deleteLinkKey(store: Store, linkId: string): Promise<void> {
  const keyRef = findRecord(store.getData().deviceLinks, linkId)?.keyRef;
  if (keyRef) await store.secrets.deleteSecret(keyRef);
}

/** A new outcome at a station supersedes its failed links, such as one with a mistyped account name. */
function omitSupersededLinks(deviceLinks: DeviceLink[], pendingLink: DeviceLink): DeviceLink[] {
  return deviceLinks.filter(
    ({ id, state, stationId }) => id !== pendingLink.id && !(state === 'failed' && stationId === pendingLink.stationId),
  );
}

/** The link that `pendingLink` replaces: that of the same account at the same station. */
export function findEarlierLink({ deviceLinks }: AppData, pendingLink: DeviceLink): DeviceLink | undefined {
  return deviceLinks.find(
    ({ id, stationPublicKey, accountName }) =>
      id !== pendingLink.id &&
      stationPublicKey === pendingLink.stationPublicKey &&
      accountName === pendingLink.accountName,
  );
}

export function addPendingLink(store: Store, input: LinkInput): DeviceLink & { keyRef: string } {
  const id = createId();
  const link = {
    ...input,
    id,
    keyRef: `link-key.${id}`,
    state: 'pending',
    linkedAt: new Date().toISOString(),
  } as const;
  store.updateData(({ deviceLinks }) => ({ deviceLinks: [...deviceLinks, link] }));
  return link;
}

/** The link takes over the id of an earlier link, and with it the login history. */
export async function completeLink(store: Store, pendingLink: DeviceLink): Promise<DeviceLink> {
  const earlierLink = findEarlierLink(store.getData(), pendingLink);
  const link: DeviceLink = { ...pendingLink, id: (earlierLink ?? pendingLink).id, state: 'linked' };
  store.updateData(({ deviceLinks }) => ({
    deviceLinks: upsertRecord(omitSupersededLinks(deviceLinks, pendingLink), link),
  }));
  // The earlier key is deleted last, so that its link still works if the write above fails.
  // A failed delete does not fail the new link, whose first use invalidates that key at the station.
  if (earlierLink?.keyRef) await store.secrets.deleteSecret(earlierLink.keyRef).catch(() => {});
  return link;
}

/** Deletes the key of a pending link. An earlier link stays as it is, in place of a `failed` record. */
export async function failLink(store: Store, linkId: string): Promise<void> {
  const pendingLink = findRecord(store.getData().deviceLinks, linkId);
  if (pendingLink?.state !== 'pending') return;
  await deleteLinkKey(store, linkId);
  store.updateData((data) => {
    const link: DeviceLink = findEarlierLink(data, pendingLink) ?? { ...pendingLink, state: 'failed', keyRef: null };
    return { deviceLinks: upsertRecord(omitSupersededLinks(data.deviceLinks, pendingLink), link) };
  });
}

/** A link that is `pending` at app start was interrupted by the termination of the app. */
export async function failPendingLinks(store: Store): Promise<void> {
  const pendingLinks = store.getData().deviceLinks.filter(({ state }) => state === 'pending');
  for (const { id } of pendingLinks) await failLink(store, id);
}

export async function markLinkRevoked(store: Store, linkId: string): Promise<void> {
  await deleteLinkKey(store, linkId);
  store.updateData(({ deviceLinks }) => ({
    deviceLinks: patchRecord(deviceLinks, linkId, { state: 'revoked', keyRef: null }),
  }));
}

export async function deleteLink(store: Store, linkId: string): Promise<void> {
  await deleteLinkKey(store, linkId);
  store.updateData(({ deviceLinks, loginAttempts }) => ({
    deviceLinks: deviceLinks.filter(({ id }) => id !== linkId),
    loginAttempts: loginAttempts.filter((attempt) => attempt.linkId !== linkId),
  }));
}
