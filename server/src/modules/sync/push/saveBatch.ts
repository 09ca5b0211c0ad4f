import {
  getExpenseContributions,
  getOrderContributions,
  subtractContributions,
  type ReportContribution,
  type Service,
} from '@kilau/domain';
import type {Transaction} from '../../../database/connection';
import {
  defineInsert,
  defineStatement,
  waitForWrites,
} from '../../../database/statements';
import {insertActivityEntries} from '../../activity/repository';
import {
  insertDrawerEvents,
  insertExpenses,
  updateExpenses,
} from '../../cash/repository';
import {insertCustomers, updateCustomers} from '../../customers/repository';
import {saveOrders} from '../../orders/saveOrders';
import {addReportContributions} from '../../reports/repository';
import type {Batch} from './Batch';

const insertAppliedMutations = defineInsert<{
  id: string;
  type: string;
  memberId: string;
  uploaderId: string;
}>('applied_mutations', ['id', 'type', 'memberId', 'uploaderId']);

const callRestoreServices = defineStatement('SELECT restore_services($1)');

/** The only change that a mutation makes to a service. */
async function restoreServices(transaction: Transaction, services: Service[]) {
  if (services.length > 0) {
    await callRestoreServices(
      transaction,
      services.map(service => service.id),
    );
  }
}

function getReportDifference({orders, expenses}: Batch): ReportContribution[] {
  const added: ReportContribution[] = [];
  const removed: ReportContribution[] = [];
  for (const {previous, current} of orders.getChanges()) {
    added.push(...getOrderContributions(current));
    removed.push(...(previous ? getOrderContributions(previous) : []));
  }
  for (const {previous, current} of expenses.getChanges()) {
    added.push(...getExpenseContributions(current));
    removed.push(...(previous ? getExpenseContributions(previous) : []));
  }
  return subtractContributions(added, removed);
}

/**
 * Sends one statement for each changed table without waiting in between. They
 * run in the sequence of the calls, which the foreign keys depend on.
 */
export async function saveBatch(
  transaction: Transaction,
  batch: Batch,
): Promise<void> {
  const storedAt = new Date().toISOString();
  const addStoredAt = <Item>(item: Item) => ({...item, storedAt});
  await waitForWrites([
    insertCustomers(transaction, batch.customers.getCreated()),
    updateCustomers(transaction, batch.customers.getUpdated()),
    restoreServices(transaction, batch.services.getUpdated()),
    saveOrders(transaction, batch.orders.getChanges(), storedAt),
    insertExpenses(transaction, batch.expenses.getCreated().map(addStoredAt)),
    updateExpenses(transaction, batch.expenses.getUpdated().map(addStoredAt)),
    insertDrawerEvents(
      transaction,
      batch.drawerEvents.getCreated().map(addStoredAt),
    ),
    addReportContributions(transaction, getReportDifference(batch)),
    insertActivityEntries(transaction, batch.activities),
    insertAppliedMutations(
      transaction,
      batch.appliedMutations.map(({id, type, memberId}) => ({
        id,
        type,
        memberId,
        uploaderId: batch.uploader.id,
      })),
    ),
  ]);
}
