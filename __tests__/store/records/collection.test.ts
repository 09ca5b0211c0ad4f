import fc from 'fast-check';
import {expect, it} from 'vitest';

import {
  type Collection,
  EMPTY_COLLECTION,
  updateCollection,
} from '../../../src/store/records/collection';
import {getValue} from '../../../src/store/records/shardedMap';

interface Item {
  id: string;
  rank: number;
}

const compareItems = (first: Item, second: Item) =>
  first.rank - second.rank || first.id.localeCompare(second.id);

const updatesArbitrary = fc
  .array(fc.tuple(fc.nat(30), fc.option(fc.nat(5))))
  .map(
    pairs =>
      new Map(
        pairs.map(([index, rank]) => {
          const id = `item-${index}`;
          return [id, rank === null ? undefined : {id, rank}];
        }),
      ),
  );

it('equals a sorted map after any insertions, replacements and removals', () => {
  fc.assert(
    fc.property(fc.array(updatesArbitrary), batches => {
      const model = new Map(batches.flatMap(updates => Array.from(updates)));

      const collection = batches.reduce<Collection<Item>>(
        (previous, updates) =>
          updateCollection(previous, updates, compareItems),
        EMPTY_COLLECTION,
      );

      const items = Array.from(model.values()).filter(
        item => item !== undefined,
      );
      expect(collection.list).toEqual(items.sort(compareItems));
      model.forEach((item, id) =>
        expect(getValue(collection.byId, id)).toBe(item),
      );
    }),
    {seed: 1},
  );
});
