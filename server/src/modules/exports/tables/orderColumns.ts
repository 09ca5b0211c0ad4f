import type {Order} from '@kilau/domain';
import type {ExportContext} from '../context';
import type {CustomerOrder} from '../repository';
import {WIDE, type ColumnDefinition} from '../table';

/** The columns that say which order a row belongs to. */
export function getOrderColumns({
  text,
  getBranchName,
}: ExportContext): ColumnDefinition<CustomerOrder>[] {
  const {columns, statuses} = text;
  return [
    [columns.orderNumber, ({order}) => order.orderNumber, WIDE],
    [columns.branch, ({order}) => getBranchName(order.branchId)],
    [columns.customer, ({customer}) => customer?.name ?? null, WIDE],
    [
      columns.status,
      ({order}) =>
        statuses[order.replacedByOrderId ? 'corrected' : order.status],
    ],
  ];
}

// The report excludes void orders. Their amounts are in a column of their own,
// so that the sum of every other column agrees with it.

export function omitIfVoid<Value>(order: Order, value: Value): Value | null {
  return order.status === 'void' ? null : value;
}

export function omitUnlessVoid(order: Order, amount: number): number | null {
  return order.status === 'void' ? amount : null;
}
