import {
  EMPTY_SHARDED_MAP,
  getValue,
  type ShardedMap,
  updateValues,
} from './shardedMap';

/** Immutable records by id and in display order, both updated incrementally. */
export interface Collection<Item> {
  byId: ShardedMap<Item>;
  list: readonly Item[];
}

/** A changed item is in both lists, before and after the change. */
export interface ItemChanges<Item> {
  removed: Item[];
  added: Item[];
}

/** Must return 0 only for items with the same id. */
export type Comparator<Item> = (first: Item, second: Item) => number;

export const EMPTY_COLLECTION: Collection<never> = {
  byId: EMPTY_SHARDED_MAP,
  list: [],
};

/** The index of the first element that does not sort before `item`. */
function findSortedIndex<Item>(
  list: readonly Item[],
  item: Item,
  compare: Comparator<Item>,
) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(list[middle] as Item, item) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Copies the unchanged runs whole, which calls no function per element. */
function editList<Item>(
  list: readonly Item[],
  items: Item[],
  operation: 'insert' | 'remove',
  compare: Comparator<Item>,
): readonly Item[] {
  if (items.length === 0) {
    return list;
  }
  const sortedItems = items.slice().sort(compare);
  if (list.length === 0) {
    return sortedItems;
  }
  const runs: Item[][] = [];
  let startIndex = 0;
  for (const item of sortedItems) {
    const index = findSortedIndex(list, item, compare);
    runs.push(list.slice(startIndex, index));
    if (operation === 'insert') {
      runs.push([item]);
    }
    startIndex = operation === 'insert' ? index : index + 1;
  }
  return ([] as Item[]).concat(...runs, list.slice(startIndex));
}

export function getItemChanges<Item>(
  collection: Collection<Item>,
  updates: ReadonlyMap<string, Item | undefined>,
): ItemChanges<Item> {
  const changes: ItemChanges<Item> = {removed: [], added: []};
  const isEmpty = collection.list.length === 0;
  updates.forEach((item, id) => {
    const previous = isEmpty ? undefined : getValue(collection.byId, id);
    if (previous !== item && previous !== undefined) {
      changes.removed.push(previous);
    }
    if (previous !== item && item !== undefined) {
      changes.added.push(item);
    }
  });
  return changes;
}

/** An `undefined` value in `updates` removes its id. */
export function updateCollection<Item>(
  collection: Collection<Item>,
  updates: ReadonlyMap<string, Item | undefined>,
  compare: Comparator<Item>,
): Collection<Item> {
  const {removed, added} = getItemChanges(collection, updates);
  if (removed.length === 0 && added.length === 0) {
    return collection;
  }
  const remaining = editList(collection.list, removed, 'remove', compare);
  return {
    byId: updateValues(collection.byId, updates),
    list: editList(remaining, added, 'insert', compare),
  };
}
