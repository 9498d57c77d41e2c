import { getRandomValues } from 'expo-crypto';

import type { RandomSource } from '../RandomSource';

export function createNativeRandomSource(): RandomSource {
  // getRandomBytes of expo-crypto falls back to Math.random in development builds.
  return { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) };
}
