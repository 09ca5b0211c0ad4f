import {getBalance, type Order} from '@kilau/domain';

import type {ItemChanges} from '../records/collection';
import {getValue, type ShardedMap, updateValues} from '../records/shardedMap';

/** Keeps what each customer owes up to date with `changes`. */
export function updateBalances(
  balances: ShardedMap<number>,
  changes: ItemChanges<Order>,
): ShardedMap<number> {
  const updates = new Map<string, number>();
  function addAmount({customerId}: Order, amount: number) {
    if (amount !== 0) {
      const balance =
        updates.get(customerId) ?? getValue(balances, customerId) ?? 0;
      updates.set(customerId, balance + amount);
    }
  }
  changes.removed.forEach(order => addAmount(order, -getBalance(order)));
  changes.added.forEach(order => addAmount(order, getBalance(order)));
  return updateValues(balances, updates);
}
