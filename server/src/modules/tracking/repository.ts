import type {
  Dimensions,
  Language,
  Order,
  OrderLine,
  StatusEvent,
  TimeZone,
} from '@kilau/domain';
import type {Transaction} from '../../database/connection';

export interface TrackedLine extends Pick<
  OrderLine,
  'serviceName' | 'unit' | 'quantity' | 'unitPrice' | 'lineTotal'
> {
  measuredQuantity?: number | null;
  dimensions?: Dimensions | null;
}

export interface TrackedOrder extends Pick<
  Order,
  | 'orderNumber'
  | 'status'
  | 'dueDate'
  | 'dueAt'
  | 'subtotal'
  | 'discountAmount'
  | 'roundingAdjustment'
  | 'total'
  | 'paidAmount'
  | 'paymentState'
> {
  isCorrected: boolean;
  language: Language;
  timeZone: TimeZone;
  businessName: string;
  branchName: string;
  branchAddress: string;
  branchPhone: string;
  customerName: string;
  lines: TrackedLine[];
  statusEvents: Pick<StatusEvent, 'toStatus' | 'changedAt'>[];
}

/** Returns the order of `trackingToken`, or the correction that replaced it. */
export async function findTrackedOrder(
  {client, query}: Transaction,
  trackingToken: string,
): Promise<TrackedOrder | null> {
  await client.query(
    "SELECT set_config('kilau.tracking_token', resolve_tracking_token($1), true)",
    [trackingToken],
  );
  // Row-level security leaves only that order.
  const order = await query
    .selectFrom('orders')
    .innerJoin('businesses', 'businesses.id', 'orders.businessId')
    .innerJoin('branches', join =>
      join
        .onRef('branches.businessId', '=', 'orders.businessId')
        .onRef('branches.id', '=', 'orders.branchId'),
    )
    .innerJoin('customers', join =>
      join
        .onRef('customers.businessId', '=', 'orders.businessId')
        .onRef('customers.id', '=', 'orders.customerId'),
    )
    .select([
      'orders.id',
      'orders.businessId',
      'trackingToken',
      'orderNumber',
      'status',
      'dueDate',
      'dueAt',
      'subtotal',
      'discountAmount',
      'roundingAdjustment',
      'total',
      'paidAmount',
      'paymentState',
      'language',
      'timeZone',
      'businesses.name as businessName',
      'branches.name as branchName',
      'branches.address as branchAddress',
      'branches.phone as branchPhone',
      'customers.name as customerName',
    ])
    .executeTakeFirst();
  if (!order) {
    return null;
  }

  const lines = await query
    .selectFrom('orderLines')
    .select([
      'serviceName',
      'unit',
      'quantity',
      'measuredQuantity',
      'dimensions',
      'unitPrice',
      'lineTotal',
    ])
    .where('businessId', '=', order.businessId)
    .where('orderId', '=', order.id)
    .orderBy('listIndex')
    .execute();
  const statusEvents = await query
    .selectFrom('statusEvents')
    .select(['toStatus', 'changedAt'])
    .where('businessId', '=', order.businessId)
    .where('orderId', '=', order.id)
    .execute();
  return {
    ...order,
    isCorrected: order.trackingToken !== trackingToken,
    lines,
    statusEvents,
  };
}
