import type {
  ActivityEntry,
  Customer,
  DiscountType,
  DrawerEvent,
  Expense,
  Order,
  OrderLine,
  Payment,
  PaymentReversal,
  Refund,
  ReportContribution,
  RoundingMode,
  StatusEvent,
} from '@kilau/domain';

/** The fields of an order that are stored in child tables. */
export type OrderListName =
  'lines' | 'payments' | 'reversals' | 'refunds' | 'statusEvents';

/** `storedAt` is the server's time at the row's last change. */
export type Stored<Row> = Row & {storedAt: string};

export type CustomerRow = Customer & {searchName: string};

export type OrderRow = Stored<
  Omit<Order, OrderListName | 'discount' | 'rounding'>
> & {
  discountType: DiscountType;
  discountValue: number;
  roundingMode: RoundingMode;
  roundingMultiple: number;
  isSettled: boolean;
};

export type OrderChildRow<Item> = Item & {
  branchId: string;
  orderId: string;
  listIndex: number;
};

type AbsentAsNull<Item> = {
  [Key in keyof Item]-?: undefined extends Item[Key]
    ? NonNullable<Item[Key]> | null
    : Item[Key];
};

interface BookRows {
  customers: CustomerRow;
  customerSearchTerms: {term: string; customerId: string};
  orders: OrderRow;
  orderLines: OrderChildRow<AbsentAsNull<OrderLine>>;
  payments: OrderChildRow<Payment>;
  paymentReversals: OrderChildRow<PaymentReversal>;
  refunds: OrderChildRow<Refund>;
  statusEvents: OrderChildRow<StatusEvent>;
  expenses: Stored<Expense>;
  drawerEvents: Stored<DrawerEvent>;
  reportRollups: ReportContribution;
  activityEntries: ActivityEntry;
}

/** The tables that mutations write. */
export type BookTables = {
  [Name in keyof BookRows]: BookRows[Name] & {businessId: string};
};
