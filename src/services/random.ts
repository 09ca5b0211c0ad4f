import {v4 as createUuid} from 'uuid';

import type {RandomSource} from '../adapters/randomSource/RandomSource';

export function createRandomId(source: RandomSource): string {
  return createUuid({random: source.getRandomBytes(16)});
}

/** 32 random hexadecimal digits. */
export function createTrackingToken(source: RandomSource): string {
  return Array.from(source.getRandomBytes(16), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** A number in [0, 1). */
export function getRandomFraction(source: RandomSource): number {
  const [byte = 0] = Array.from(source.getRandomBytes(1));
  return byte / 256;
}
