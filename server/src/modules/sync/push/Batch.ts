import {
  applyMutation,
  getMutationActivities,
  type Activity,
  type Branch,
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
import {RecordSet} from './RecordSet';

export interface BatchContext {
  business: MutationContext['business'];
  branches: Pick<Branch, 'id' | 'timeZone'>[];
  /** The batch's authors that are members of the business, active or not. */
  authorIds: string[];
  /** The batch's mutation ids that an earlier push applied. */
  appliedIds: string[];
}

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
    private readonly context: BatchContext,
  ) {
    this.uploader = member;
    this.business = context.business;
    this.services = new RecordSet(version);
    this.customers = new RecordSet(version);
    this.orders = new RecordSet(version);
    this.expenses = new RecordSet(version);
    this.drawerEvents = new RecordSet(version);
    this.appliedIds = new Set(context.appliedIds);
  }

  getBranch(id: string) {
    return this.context.branches.find(branch => branch.id === id);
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

  /** Returns `null` when the mutation is applied, now or by an earlier push. */
  apply(mutation: Mutation): MutationErrorCode | null {
    if (this.appliedIds.has(mutation.id)) {
      return null;
    }
    if (!this.context.authorIds.includes(mutation.memberId)) {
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
