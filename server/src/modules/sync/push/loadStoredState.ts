import assert from 'node:assert';
import {
  getMutationReferences,
  type Branch,
  type Mutation,
  type MutationContext,
  type MutationReferences,
  type RecordChanges,
} from '@kilau/domain';
import type {Transaction} from '../../../database/connection';
import {
  defineStatement,
  toJsonArray,
  toSelectList,
} from '../../../database/statements';
import {findDrawerEvents, findExpenses} from '../../cash/repository';
import {CUSTOMER_COLUMNS, findCustomers} from '../../customers/repository';
import {findOrders} from '../../orders/repository';
import {SERVICE_COLUMNS} from '../../services/repository';

/** The stored records that a batch of mutations concerns. */
export interface StoredState extends RecordChanges {
  business: MutationContext['business'];
  branches: Pick<Branch, 'id' | 'timeZone'>[];
  /** The batch's authors that are members of the business, active or not. */
  authorIds: string[];
  /** The batch's mutation ids that an earlier push applied. */
  appliedIds: string[];
}

/** Everything that a new order needs, so that it costs one statement. */
const selectContext = defineStatement<
  Omit<StoredState, 'orders' | 'expenses' | 'drawerEvents'>
>(`
  SELECT
    (SELECT json_build_object('employeesCanCorrectOrders', employees_can_correct_orders) FROM businesses) AS business,
    ${toJsonArray('SELECT id, time_zone AS "timeZone" FROM branches')} AS branches,
    to_json(ARRAY(SELECT id FROM members WHERE id = ANY ($1))) AS "authorIds",
    to_json(ARRAY(SELECT id FROM applied_mutations WHERE id = ANY ($2))) AS "appliedIds",
    ${toJsonArray(`SELECT ${toSelectList(SERVICE_COLUMNS)} FROM services WHERE id = ANY ($3)`)} AS services,
    ${toJsonArray(`SELECT ${toSelectList(CUSTOMER_COLUMNS)} FROM customers WHERE id = ANY ($4)`)} AS customers`);

/** `mutationIds` also has the ids of the batch's invalid entries. */
export async function loadStoredState(
  transaction: Transaction,
  mutations: Mutation[],
  mutationIds: string[],
): Promise<StoredState> {
  const references = mutations.map(getMutationReferences);
  const getIds = (kind: keyof MutationReferences) => [
    ...new Set(references.flatMap(reference => reference[kind])),
  ];
  // After a restore, a phone sends customers again, including imported ones.
  const createdCustomerIds = mutations
    .filter(({type}) => type === 'customer.create')
    .map(({id}) => id);
  const [[context], orders, expenses] = await Promise.all([
    selectContext(
      transaction,
      [...new Set(mutations.map(mutation => mutation.memberId))],
      mutationIds,
      getIds('serviceIds'),
      [...getIds('customerIds'), ...createdCustomerIds],
    ),
    findOrders(transaction, getIds('orderIds')),
    findExpenses(transaction, getIds('expenseIds')),
  ]);
  assert(context, 'A SELECT without FROM returns one row.');
  return addCreatedRecords(transaction, {
    ...context,
    orders,
    expenses,
    drawerEvents: [],
  });
}

/** A phone that resends a creation lost the response that held the record. */
async function addCreatedRecords(
  transaction: Transaction,
  state: StoredState,
): Promise<StoredState> {
  const [customers, orders, expenses, drawerEvents] = await Promise.all([
    findCustomers(transaction, state.appliedIds),
    findOrders(transaction, state.appliedIds),
    findExpenses(transaction, state.appliedIds),
    findDrawerEvents(transaction, state.appliedIds),
  ]);
  return {
    ...state,
    customers: [...state.customers, ...customers],
    orders: [...state.orders, ...orders],
    expenses: [...state.expenses, ...expenses],
    drawerEvents,
  };
}
