import type {Branch, Business, Customer, Member, Service} from './business';
import type {DrawerClosing, DrawerEvent, Expense} from './cash';
import type {
  ExpenseCategory,
  PaymentMethod,
  ProgressStatus,
  TemplateStatus,
} from './enums';
import type {
  Discount,
  Order,
  OrderDetails,
  OrderLine,
  OrderTotals,
  Rounding,
} from './order';

export type CustomerFields = Pick<
  Customer,
  'name' | 'phone' | 'address' | 'note'
>;

export interface PaymentInput {
  id: string;
  amount: number;
  method: PaymentMethod;
}

export interface OrderInput extends OrderTotals {
  orderNumber: string;
  branchId: string;
  customerId: string;
  lines: OrderLine[];
  discount: Discount;
  rounding: Rounding;
  dueDate: string;
  note: string;
  trackingToken: string;
  dueAt?: string | null;
  pieceCount?: number | null;
  fragrance?: string | null;
}

export interface DrawerInput {
  branchId: string;
  amount: number;
  note: string;
}

export interface MutationPayloads {
  'customer.create': CustomerFields;
  'customer.update': {
    customerId: string;
    changes: Partial<CustomerFields & Pick<Customer, 'archived'>>;
  };
  'order.create': OrderInput & {payment: PaymentInput | null};
  'order.update': {orderId: string; changes: Partial<OrderDetails>};
  'order.void': {orderId: string; reason: string};
  /** Voids `orderId` and creates its replacement, whose id is the mutation's. */
  'order.correct': {orderId: string; reason: string; replacement: OrderInput};
  'status.change': {
    orderId: string;
    toStatus: ProgressStatus;
    rackLocation?: string | null;
    collectorName?: string | null;
  };
  'message.open': {orderId: string; status: TemplateStatus};
  'payment.create': {orderId: string; amount: number; method: PaymentMethod};
  /** One amount divided between several orders. */
  'payment.split': {
    method: PaymentMethod;
    allocations: {id: string; orderId: string; amount: number}[];
  };
  'payment.reverse': {
    orderId: string;
    paymentId: string;
    reason: string;
    replacement: PaymentInput | null;
  };
  'refund.create': {orderId: string; amount: number; method: PaymentMethod};
  'expense.create': {
    branchId: string;
    category: ExpenseCategory;
    amount: number;
    method: PaymentMethod;
    note: string;
  };
  'expense.void': {expenseId: string; reason: string};
  'drawer.open': DrawerInput;
  'drawer.cashIn': DrawerInput;
  'drawer.cashOut': DrawerInput;
  'drawer.close': DrawerInput & {closing: DrawerClosing};
}

export type MutationType = keyof MutationPayloads;

/** `Mutation` is the union of all types; `Mutation<'order.void'>` is one. */
export type Mutation<Type extends MutationType = MutationType> = {
  [Key in Type]: {
    /** For a mutation that creates a record, also that record's id. */
    id: string;
    type: Key;
    /** The author, who may differ from the uploader on a shared phone. */
    memberId: string;
    occurredAt: string;
    payload: MutationPayloads[Key];
  };
}[Type];

export const MUTATION_ERROR_CODES = [
  'invalid_mutation',
  'total_mismatch',
  'forbidden',
  'branch_not_found',
  'customer_not_found',
  'service_not_found',
  'order_not_found',
  'payment_not_found',
  'expense_not_found',
  'order_already_delivered',
  'order_already_corrected',
  'payment_already_reversed',
] as const;
export type MutationErrorCode = (typeof MUTATION_ERROR_CODES)[number];

/** The caller's view of the current records. Getters include tombstones. */
export interface MutationContext {
  /** The member whose permissions apply. */
  uploader: Pick<Member, 'id' | 'role' | 'branchId'>;
  business: Pick<Business, 'employeesCanCorrectOrders'>;
  getBranch(id: string): Pick<Branch, 'id' | 'timeZone'> | undefined;
  getService(id: string): Service | undefined;
  getCustomer(id: string): Customer | undefined;
  getOrder(id: string): Order | undefined;
  getExpense(id: string): Expense | undefined;
  getDrawerEvent(id: string): DrawerEvent | undefined;
}

/** Whole new or changed records. A changed record keeps its `version`. */
export interface RecordChanges {
  services: Service[];
  customers: Customer[];
  orders: Order[];
  expenses: Expense[];
  drawerEvents: DrawerEvent[];
}

export type MutationResult =
  | {applied: true; changes: RecordChanges}
  | {applied: false; errorCode: MutationErrorCode; message: string};

/** The ids of the existing records that a mutation reads. */
export interface MutationReferences {
  serviceIds: string[];
  customerIds: string[];
  orderIds: string[];
  expenseIds: string[];
}
