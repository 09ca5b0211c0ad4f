import {
  applyMutation,
  type Customer,
  type DrawerEvent,
  type Expense,
  type Mutation,
  type MutationContext,
  type MutationPayloads,
  type MutationResult,
  type MutationType,
  type Order,
  type Service,
} from '../src';
import {
  buildMutation,
  buildOrderPayload,
  type EnvelopeOverrides,
  type OrderPayload,
} from './mutations';
import {
  buildBranch,
  buildBusiness,
  buildCustomer,
  buildMember,
  buildService,
} from './records';

function putRecords<Item extends {id: string}>(
  target: Map<string, Item>,
  records: Item[],
): void {
  records.forEach(record => target.set(record.id, record));
}

/** Records in memory, changed only through `applyMutation`. */
export class TestShop implements MutationContext {
  uploader = buildMember();
  business = buildBusiness();
  readonly services = new Map<string, Service>();
  readonly customers = new Map<string, Customer>();
  readonly orders = new Map<string, Order>();
  readonly expenses = new Map<string, Expense>();
  readonly drawerEvents = new Map<string, DrawerEvent>();

  constructor({
    services = [buildService()],
    customers = [buildCustomer()],
  } = {}) {
    putRecords(this.services, services);
    putRecords(this.customers, customers);
  }

  getBranch = (id: string) => buildBranch({id});
  getService = (id: string) => this.services.get(id);
  getCustomer = (id: string) => this.customers.get(id);
  getOrder = (id: string) => this.orders.get(id);
  getExpense = (id: string) => this.expenses.get(id);
  getDrawerEvent = (id: string) => this.drawerEvents.get(id);

  applyMutation<Type extends MutationType>(
    mutation: Mutation<Type>,
  ): MutationResult {
    const result = applyMutation(mutation, this);
    if (result.applied) {
      putRecords(this.services, result.changes.services);
      putRecords(this.customers, result.changes.customers);
      putRecords(this.orders, result.changes.orders);
      putRecords(this.expenses, result.changes.expenses);
      putRecords(this.drawerEvents, result.changes.drawerEvents);
    }
    return result;
  }

  /** Applies a mutation that must succeed, and returns its id. */
  saveMutation<Type extends MutationType>(
    type: Type,
    payload: MutationPayloads[Type],
    overrides?: EnvelopeOverrides,
  ): string {
    const mutation = buildMutation(type, payload, overrides);
    const result = this.applyMutation(mutation);
    if (!result.applied) {
      throw new Error(
        `${type} failed with ${result.errorCode}: ${result.message}`,
      );
    }
    return mutation.id;
  }

  /** Returns the new order's id. */
  createOrder(
    payload?: Partial<OrderPayload>,
    overrides?: EnvelopeOverrides,
  ): string {
    return this.saveMutation(
      'order.create',
      buildOrderPayload(payload),
      overrides,
    );
  }

  requireOrder(id: string): Order {
    const order = this.orders.get(id);
    if (!order) {
      throw new Error(`Order ${id} does not exist`);
    }
    return order;
  }

  getRecords() {
    return {
      orders: [...this.orders.values()],
      expenses: [...this.expenses.values()],
      drawerEvents: [...this.drawerEvents.values()],
    };
  }
}

/** A stored order as `order.create` makes it from `payload`. */
export function buildOrder(
  payload: Partial<OrderPayload> = {},
  overrides: Partial<Order> = {},
): Order {
  const {lines, customerId} = buildOrderPayload(payload);
  const shop = new TestShop({
    services: lines.map(line => buildService({id: line.serviceId})),
    customers: [buildCustomer({id: customerId})],
  });
  return {
    ...shop.requireOrder(shop.createOrder(payload)),
    version: 1,
    ...overrides,
  };
}
