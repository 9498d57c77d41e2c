import { bytesToHex } from '@noble/hashes/utils.js';

import {
  createCredentialsCipher,
  type CredentialsContext,
  IV_BYTES,
  type LinkCredentials,
} from '@/station/protocol/credentials';
import { decodeFields, decodeText } from '@/station/protocol/encoding';
import { assertValidPublicKey } from '@/station/protocol/keys';
import type { Message } from '@/station/protocol/messages';
import type { ResultStatus } from '@/station/protocol/responses';
import { StationError } from '@/station/StationError';

import { ACCOUNTS } from '../fixtures/accounts';
import type { StationState } from './stationState';

function decryptCredentials(encryptedCredentials: Uint8Array, context: CredentialsContext): LinkCredentials {
  try {
    const cipher = createCredentialsCipher(context, encryptedCredentials.slice(0, IV_BYTES));
    const [password, linkId] = decodeFields(cipher.decrypt(encryptedCredentials.slice(IV_BYTES))).map(decodeText);
    if (!password || !linkId) throw new RangeError('password or linkId is empty');
    return { password, linkId };
  } catch (error) {
    throw new StationError('invalid_message', 'Failed to decrypt encryptedCredentials', error);
  }
}

/** Verifies the password and registers the key. An earlier key of the link stays until the new one is used. */
export function handleLink(station: StationState, message: Message<'link'>, credentialsKey: Uint8Array): ResultStatus {
  const { publicKey, encryptedCredentials } = message;
  const accountName = decodeText(message.accountName);
  assertValidPublicKey(publicKey);
  const { password, linkId } = decryptCredentials(encryptedCredentials, { credentialsKey, publicKey, accountName });

  const account = ACCOUNTS.find(({ username }) => username === accountName);
  if (account?.password !== password) return 'invalid_credentials';
  if (station.behavior === 'refuse') return 'denied';

  const key = { linkId, accountName, publicKey: bytesToHex(publicKey) };
  station.setRegisteredKeys([...station.getRegisteredKeys(), key]);
  return 'accepted';
}
