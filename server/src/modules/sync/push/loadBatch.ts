import {
  getMutationReferences,
  type Customer,
  type Mutation,
  type MutationReferences,
  type Service,
} from '@kilau/domain';
import type {MemberTransaction} from '../../../database/database';
import {
  defineStatement,
  toJsonArray,
  toSelectList,
} from '../../../database/statements';
import {findDrawerEvents, findExpenses} from '../../cash/repository';
import {CUSTOMER_COLUMNS, findCustomers} from '../../customers/repository';
import {findOrders} from '../../orders/repository';
import {SERVICE_COLUMNS} from '../../services/repository';
import {Batch, type BatchContext} from './Batch';

/** Everything that a new order needs, so that it costs one statement. */
const selectContext = defineStatement<
  BatchContext & {services: Service[]; customers: Customer[]}
>(`
  SELECT
    json_build_object('employeesCanCorrectOrders', employees_can_correct_orders) AS business,
    ${toJsonArray('SELECT id, time_zone AS "timeZone" FROM branches')} AS branches,
    to_json(ARRAY(SELECT id FROM members WHERE id = ANY ($1))) AS "authorIds",
    to_json(ARRAY(SELECT id FROM applied_mutations WHERE id = ANY ($2))) AS "appliedIds",
    ${toJsonArray(`SELECT ${toSelectList(SERVICE_COLUMNS)} FROM services WHERE id = ANY ($3)`)} AS services,
    ${toJsonArray(`SELECT ${toSelectList(CUSTOMER_COLUMNS)} FROM customers WHERE id = ANY ($4)`)} AS customers
  FROM businesses`);

/** Loads the records that `mutations` read. */
export async function loadBatch(
  transaction: MemberTransaction,
  mutations: Mutation[],
): Promise<Batch> {
  const references = mutations.map(getMutationReferences);
  const getIds = (kind: keyof MutationReferences) => [
    ...new Set(references.flatMap(reference => reference[kind])),
  ];
  const [[context], orders, expenses] = await Promise.all([
    selectContext(
      transaction,
      [...new Set(mutations.map(mutation => mutation.memberId))],
      mutations.map(mutation => mutation.id),
      getIds('serviceIds'),
      getIds('customerIds'),
    ),
    findOrders(transaction, getIds('orderIds')),
    findExpenses(transaction, getIds('expenseIds')),
  ]);
  if (!context) {
    throw new Error(
      `Business ${transaction.member.businessId} is not visible.`,
    );
  }

  const batch = new Batch(transaction, context);
  batch.services.addStored(context.services);
  batch.customers.addStored(context.customers);
  batch.orders.addStored(orders);
  batch.expenses.addStored(expenses);
  if (context.appliedIds.length > 0) {
    await loadCreatedRecords(transaction, batch, context.appliedIds);
  }
  return batch;
}

/** A phone that resends a creation lost the response that held the record. */
async function loadCreatedRecords(
  transaction: MemberTransaction,
  batch: Batch,
  ids: string[],
): Promise<void> {
  const [customers, orders, expenses, drawerEvents] = await Promise.all([
    findCustomers(transaction, ids),
    findOrders(transaction, ids),
    findExpenses(transaction, ids),
    findDrawerEvents(transaction, ids),
  ]);
  batch.customers.addStored(customers);
  batch.orders.addStored(orders);
  batch.expenses.addStored(expenses);
  batch.drawerEvents.addStored(drawerEvents);
}
