import type {RandomSource} from '../../src/adapters/randomSource/RandomSource';

/** `getFraction` returns a number in [0, 1); pass a seeded one for repeatable ids. */
export function createFakeRandomSource(
  getFraction: () => number = Math.random,
): RandomSource {
  return {
    getRandomBytes: byteCount =>
      new Uint8Array(byteCount).map(() => Math.floor(getFraction() * 256)),
  };
}
