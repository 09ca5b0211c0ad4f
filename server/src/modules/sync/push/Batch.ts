import {
  applyMutation,
  getMutationActivities,
  type Activity,
  type Customer,
  type DrawerEvent,
  type Expense,
  type Mutation,
  type MutationContext,
  type MutationErrorCode,
  type Order,
  type Service,
} from '@kilau/domain';
import type {MemberTransaction} from '../../../database/database';
import type {StoredState} from './loadStoredState';
import {RecordSet} from './RecordSet';

/** Applies mutations in memory and collects what has to be saved. */
export class Batch implements MutationContext {
  readonly uploader: MutationContext['uploader'];
  readonly business: MutationContext['business'];
  readonly services: RecordSet<Service>;
  readonly customers: RecordSet<Customer>;
  readonly orders: RecordSet<Order>;
  readonly expenses: RecordSet<Expense>;
  readonly drawerEvents: RecordSet<DrawerEvent>;
  readonly activities: Activity[] = [];
  readonly appliedMutations: Mutation[] = [];
  private readonly appliedIds: Set<string>;

  constructor(
    {member, version}: MemberTransaction,
    private readonly state: StoredState,
  ) {
    this.uploader = member;
    this.business = state.business;
    this.services = new RecordSet(state.services, version);
    this.customers = new RecordSet(state.customers, version);
    this.orders = new RecordSet(state.orders, version);
    this.expenses = new RecordSet(state.expenses, version);
    this.drawerEvents = new RecordSet(state.drawerEvents, version);
    this.appliedIds = new Set(state.appliedIds);
  }

  getBranch(id: string) {
    return this.state.branches.find(branch => branch.id === id);
  }

  getService(id: string) {
    return this.services.get(id);
  }

  getCustomer(id: string) {
    return this.customers.get(id);
  }

  getOrder(id: string) {
    return this.orders.get(id);
  }

  getExpense(id: string) {
    return this.expenses.get(id);
  }

  getDrawerEvent(id: string) {
    return this.drawerEvents.get(id);
  }

  /**
   * Returns `null` when the mutation is applied, now or by an earlier push.
   * `mutation` is `null` when the entry with `id` is invalid.
   */
  apply(id: string, mutation: Mutation | null): MutationErrorCode | null {
    if (this.appliedIds.has(id.toLowerCase())) {
      return null;
    }
    if (!mutation || !this.state.authorIds.includes(mutation.memberId)) {
      return 'invalid_mutation';
    }
    const result = applyMutation(mutation, this);
    if (!result.applied) {
      return result.errorCode;
    }

    const {changes} = result;
    this.activities.push(...getMutationActivities(mutation, changes, this));
    this.services.addChanged(changes.services);
    this.customers.addChanged(changes.customers);
    this.orders.addChanged(changes.orders);
    this.expenses.addChanged(changes.expenses);
    this.drawerEvents.addChanged(changes.drawerEvents);
    this.appliedIds.add(mutation.id);
    this.appliedMutations.push(mutation);
    return null;
  }
}
