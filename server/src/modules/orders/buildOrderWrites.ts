import {isOrderSettled, type Order} from '@kilau/domain';
import type {
  OrderChildRow,
  OrderListName,
  OrderRow,
} from '../../database/bookTables';
import {defineInsert, defineUpdate, type Write} from '../../database/writes';
import {MUTABLE_ORDER_COLUMNS, ORDER_COLUMNS, ORDER_LISTS} from './columns';

export interface RecordChange<Item> {
  /** The stored record, or `undefined` for a new one. */
  previous: Item | undefined;
  current: Item;
}

const buildOrderInsert = defineInsert<OrderRow>('orders', [
  ...ORDER_COLUMNS,
  'discountType',
  'discountValue',
  'roundingMode',
  'roundingMultiple',
  'isSettled',
  'storedAt',
]);

const buildOrderUpdate = defineUpdate<OrderRow>('orders', [
  ...MUTABLE_ORDER_COLUMNS,
  'isSettled',
  'storedAt',
]);

/** Lists are append-only, so the new items are those past the stored length. */
function defineListAppend<Name extends OrderListName>(name: Name) {
  type Item = Order[Name][number];
  const {table, columns} = ORDER_LISTS[name];
  const buildItemInsert = defineInsert<OrderChildRow<Item>>(table, [
    ...columns,
    'branchId',
    'orderId',
    'listIndex',
  ]);
  return (changes: RecordChange<Order>[]) => {
    const rows = changes.flatMap(({previous, current}) => {
      const items: Item[] = current[name];
      const storedCount = previous?.[name].length ?? 0;
      return items.slice(storedCount).map((item, offset) => ({
        branchId: current.branchId,
        orderId: current.id,
        listIndex: storedCount + offset,
        ...item,
      }));
    });
    return buildItemInsert(rows);
  };
}

const LIST_APPENDS = (
  ['lines', 'payments', 'reversals', 'refunds', 'statusEvents'] as const
).map(defineListAppend);

function toRow(order: Order, storedAt: string): OrderRow {
  return {
    discountType: order.discount.type,
    discountValue: order.discount.value,
    roundingMode: order.rounding.mode,
    roundingMultiple: order.rounding.multiple,
    isSettled: isOrderSettled(order),
    storedAt,
    ...order,
  };
}

export function buildOrderWrites(
  changes: RecordChange<Order>[],
  storedAt: string,
): Write[] {
  const newRows: OrderRow[] = [];
  const changedRows: OrderRow[] = [];
  for (const {previous, current} of changes) {
    (previous ? changedRows : newRows).push(toRow(current, storedAt));
  }
  return [
    buildOrderInsert(newRows),
    buildOrderUpdate(changedRows),
    ...LIST_APPENDS.map(buildAppend => buildAppend(changes)),
  ];
}
