import {v7 as createUuid} from 'uuid';

import type {RandomSource} from '../adapters/randomSource/RandomSource';

/** A version 7 UUID: ids that grow with `time` append to the server's indexes. */
export function createRandomId(source: RandomSource, time: number): string {
  return createUuid({msecs: time, random: source.getRandomBytes(16)});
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
