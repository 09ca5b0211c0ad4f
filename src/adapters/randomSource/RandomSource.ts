export interface RandomSource {
  /** Cryptographically secure on a phone: ids and tracking tokens use it. */
  getRandomBytes(byteCount: number): Uint8Array;
}
