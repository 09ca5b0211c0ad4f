import {sumBy} from '@kilau/domain';
import {createHash} from 'node:crypto';

import type {RandomSource} from '../../src/adapters/randomSource/RandomSource';
import {createRandom, type Random} from '../demoShop/random';

/** Consecutive names give unrelated bytes, and no two streams overlap. */
export function createSeededSource(name: string): RandomSource {
  let counter = 0;
  return {
    getRandomBytes: byteCount =>
      createHash('sha256')
        .update(`${name}/${counter++}`)
        .digest()
        .subarray(0, byteCount),
  };
}

export function createSeededRandom(seed: number): Random {
  const bytes = createSeededSource(String(seed)).getRandomBytes(3);
  return createRandom(Buffer.from(bytes).readUIntBE(0, 3) + 1);
}

export function pickWeighted<Name extends string>(
  random: Random,
  weights: Record<Name, number>,
): Name {
  const entries = Object.entries(weights) as [Name, number][];
  let remainder = random.getInteger(
    0,
    sumBy(entries, ([, weight]) => weight) - 1,
  );
  const entry = entries.find(([, weight]) => (remainder -= weight) < 0);
  return (entry as [Name, number])[0];
}
