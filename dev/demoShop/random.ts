const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same shop on every machine. */
export function createRandom(seed: number) {
  let state = seed;
  const getFraction = () => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    /** Both bounds are inclusive. */
    getInteger,
    isDrawn: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
