import { bytesToHex } from '@noble/hashes/utils.js';

import type { PromptFailure } from '@/services/SecureStore';
import { addPendingLink, completeLink, deleteLink, failLink, findEarlierLink } from '@/store/deviceLinks';
import type { DeviceLink } from '@/store/schemas/deviceLink';

import { createAssertion } from './protocol/assertion';
import { encryptCredentials } from './protocol/credentials';
import { generateKeyPair } from './protocol/keys';
import type { StationDependencies } from './StationDependencies';
import { getStationErrorReason, StationError, type StationErrorReason } from './StationError';
import type { Pairing } from './StationTransport';

export type Credentials = { accountName: string; password: string };

export type LinkFailureReason = StationErrorReason | 'invalid_credentials' | 'denied';

type LinkOutcome =
  | { status: 'linked'; link: DeviceLink }
  | { status: 'failed'; reason: LinkFailureReason }
  /** Nothing was sent, and the pairing can be used again. */
  | { status: 'prompt_failed'; reason: PromptFailure['status'] };

type LinkRequest = Credentials & { pairing: Pairing; systemId: string; promptMessage: string; onKeyStored: () => void };

/** Notifies the station that the phone has stored the link, so that it can delete the key that this one replaces. */
async function confirmLink(
  { transport, random }: StationDependencies,
  { pairing: { stationId, stationPublicKey }, accountName }: LinkRequest,
  privateKey: Uint8Array,
): Promise<void> {
  try {
    const { bytes: challenge } = await transport.requestChallenge(stationId);
    const assertion = createAssertion('confirm', { stationId, accountName, challenge, privateKey }, random);
    await transport.confirmLink(assertion, stationPublicKey);
  } catch (error) {
    // The link works without this confirmation, and its first login has the same effect.
    if (!(error instanceof StationError)) throw error;
  }
}

/** Registers a new key at the station. Unless the outcome is `linked`, no new key remains and no earlier link changes. */
export async function linkAccount(dependencies: StationDependencies, request: LinkRequest): Promise<LinkOutcome> {
  const { store, transport, random } = dependencies;
  const { pairing, systemId, accountName, password, promptMessage } = request;
  const { stationId, stationName, credentialsKey } = pairing;
  if (!pairing.isValid()) return { status: 'failed', reason: 'disconnected' };

  const { privateKey, publicKey } = generateKeyPair(random);
  const stationPublicKey = bytesToHex(pairing.stationPublicKey);
  // The record precedes the key, so that the next app start finds the key of an interrupted link.
  const pendingLink = addPendingLink(store, { systemId, stationId, stationName, stationPublicKey, accountName });

  try {
    const write = await store.secrets.writeProtectedSecret(pendingLink.keyRef, bytesToHex(privateKey), promptMessage);
    if (write.status !== 'success') {
      await deleteLink(store, pendingLink.id);
      return { status: 'prompt_failed', reason: write.status };
    }
    request.onKeyStored();

    const linkId = (findEarlierLink(store.getData(), pendingLink) ?? pendingLink).id;
    const ciphertext = encryptCredentials({ password, linkId }, { credentialsKey, publicKey, accountName }, random);
    const status = await transport.link(stationId, publicKey, accountName, ciphertext);
    if (status !== 'accepted') {
      await failLink(store, pendingLink.id);
      return { status: 'failed', reason: status === 'invalid_credentials' ? status : 'denied' };
    }

    const link = await completeLink(store, pendingLink);
    await confirmLink(dependencies, request, privateKey);
    return { status: 'linked', link };
  } catch (error) {
    transport.disconnect(stationId);
    await failLink(store, pendingLink.id);
    return { status: 'failed', reason: getStationErrorReason(error) };
  }
}
