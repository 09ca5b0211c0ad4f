import type {Order} from '@kilau/domain';

export type OrderListItem =
  | {type: 'day'; key: string; date: string}
  | {type: 'order'; key: string; order: Order};

/** Starts a section wherever the date changes. In search results a date can recur. */
export function getListItems(orders: readonly Order[]): OrderListItem[] {
  const items: OrderListItem[] = [];
  orders.forEach((order, index) => {
    if (order.businessDate !== orders[index - 1]?.businessDate) {
      items.push({
        type: 'day',
        key: `day/${order.id}`,
        date: order.businessDate,
      });
    }
    items.push({type: 'order', key: order.id, order});
  });
  return items;
}
