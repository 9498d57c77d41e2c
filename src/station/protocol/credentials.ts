import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '@/services/RandomSource';

import { encodeFields, encodeLabeledFields } from './encoding';

export const IV_BYTES = 12;

/** `linkId` stays the same across relinks. It identifies the earlier key that the station replaces. */
export type LinkCredentials = { password: string; linkId: string };

/** The ciphertext is valid only together with this `publicKey` and this `accountName`. */
export type CredentialsContext = { credentialsKey: Uint8Array; publicKey: Uint8Array; accountName: string };

export function createCredentialsCipher(context: CredentialsContext, iv: Uint8Array): ReturnType<typeof gcm> {
  return gcm(context.credentialsKey, iv, encodeLabeledFields('credentials', [context.publicKey, context.accountName]));
}

export function encryptCredentials(
  { password, linkId }: LinkCredentials,
  context: CredentialsContext,
  random: RandomSource,
): Uint8Array {
  const iv = random.getRandomBytes(IV_BYTES);
  return concatBytes(iv, createCredentialsCipher(context, iv).encrypt(encodeFields([password, linkId])));
}
