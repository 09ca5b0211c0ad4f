const SHARD_COUNT = 128;

/** An immutable map by id, whose update copies one small shard, not every entry. */
export type ShardedMap<Value> = readonly (
  ReadonlyMap<string, Value> | undefined
)[];

export const EMPTY_SHARDED_MAP: ShardedMap<never> = Array.from({
  length: SHARD_COUNT,
});

/** The last two characters of a UUID are random. */
function getShardIndex(id: string): number {
  const lastIndex = id.length - 1;
  const hash = id.charCodeAt(lastIndex) * 11 + id.charCodeAt(lastIndex - 1);
  return hash % SHARD_COUNT;
}

export function getValue<Value>(map: ShardedMap<Value>, id: string) {
  return map[getShardIndex(id)]?.get(id);
}

/** For thousands of items, where calling `getValue` from another module is slow. */
export function getValues<Item, Value>(
  map: ShardedMap<Value>,
  items: readonly Item[],
  getId: (item: Item) => string,
) {
  return items.map(item => getValue(map, getId(item)));
}

/** An `undefined` value in `updates` removes its id. */
export function updateValues<Value>(
  map: ShardedMap<Value>,
  updates: ReadonlyMap<string, Value | undefined>,
): ShardedMap<Value> {
  const shards = map.slice();
  const copiedShards: (Map<string, Value> | undefined)[] = [];
  updates.forEach((value, id) => {
    const index = getShardIndex(id);
    const shard = copiedShards[index] ?? new Map(map[index]);
    copiedShards[index] = shard;
    shards[index] = shard;
    if (value === undefined) {
      shard.delete(id);
    } else {
      shard.set(id, value);
    }
  });
  return shards;
}
