import { hexToBytes } from '@noble/hashes/utils.js';

import { deleteLink } from '@/store/deviceLinks';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { promptForAssertion } from './promptForAssertion';
import type { StationDependencies } from './StationDependencies';
import { StationError } from './StationError';

/** After `unlinked_locally`, the station still lists the phone. After `canceled`, the link is unchanged. */
export type UnlinkOutcome = 'unlinked' | 'unlinked_locally' | 'canceled';

type UnlinkRequest = { link: DeviceLink; isNearby: boolean; promptMessage: string };

async function revokeAtStation(
  dependencies: StationDependencies,
  { link, isNearby, promptMessage }: UnlinkRequest,
): Promise<UnlinkOutcome> {
  if (link.state !== 'linked') return 'unlinked';
  if (!isNearby) return 'unlinked_locally';

  try {
    const result = await promptForAssertion(dependencies, { purpose: 'revoke', link, promptMessage });
    if (result.status !== 'success') return result.status === 'canceled' ? 'canceled' : 'unlinked_locally';
    const status = await dependencies.transport.revokeLink(result.assertion, hexToBytes(link.stationPublicKey));
    return status === 'accepted' || status === 'not_linked' ? 'unlinked' : 'unlinked_locally';
  } catch (error) {
    if (!(error instanceof StationError)) throw error;
    return 'unlinked_locally';
  } finally {
    dependencies.transport.disconnect(link.stationId);
  }
}

/** Deletes the link and its key, whether or not the station can be told. */
export async function unlinkStation(dependencies: StationDependencies, request: UnlinkRequest): Promise<UnlinkOutcome> {
  const outcome = await revokeAtStation(dependencies, request);
  if (outcome !== 'canceled') await deleteLink(dependencies.store, request.link.id);
  return outcome;
}
