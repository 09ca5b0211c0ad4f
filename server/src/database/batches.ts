const BATCH_SIZE = 250;

/** Bounds the parameters and the memory that one statement needs. */
export function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
