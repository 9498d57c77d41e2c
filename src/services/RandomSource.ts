/** A cryptographically secure generator. */
export type RandomSource = {
  getRandomBytes: (byteCount: number) => Uint8Array;
};
