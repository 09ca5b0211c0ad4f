import {
  getExpenseContributions,
  getOrderContributions,
  subtractContributions,
  type ReportContribution,
} from '@kilau/domain';
import {defineInsert, type Write} from '../../../database/writes';
import {buildActivityInsert} from '../../activity/repository';
import {
  buildDrawerEventInsert,
  buildExpenseInsert,
  buildExpenseUpdate,
} from '../../cash/repository';
import {
  buildCustomerInsert,
  buildCustomerUpdate,
} from '../../customers/repository';
import {buildOrderWrites} from '../../orders/buildOrderWrites';
import {buildRollupWrite} from '../../reports/repository';
import type {Batch} from './Batch';

const buildMutationInsert = defineInsert<{
  id: string;
  type: string;
  memberId: string;
  uploaderId: string;
}>('applied_mutations', ['id', 'type', 'memberId', 'uploaderId']);

/** The only change that a mutation makes to a service. */
const RESTORE_SERVICES =
  'SELECT restore_services(ARRAY(SELECT json_array_elements_text($1)::uuid))';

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

export function buildBatchWrites(batch: Batch): Write[] {
  const {services, customers, orders, expenses, drawerEvents} = batch;
  const storedAt = new Date().toISOString();
  const addStoredAt = <Item>(item: Item) => ({...item, storedAt});
  return [
    {sql: RESTORE_SERVICES, rows: services.getUpdated().map(({id}) => id)},
    buildCustomerInsert(customers.getCreated()),
    buildCustomerUpdate(customers.getUpdated()),
    ...buildOrderWrites(orders.getChanges(), storedAt),
    buildExpenseInsert(expenses.getCreated().map(addStoredAt)),
    buildExpenseUpdate(expenses.getUpdated().map(addStoredAt)),
    buildDrawerEventInsert(drawerEvents.getCreated().map(addStoredAt)),
    buildRollupWrite(getReportDifference(batch)),
    buildActivityInsert(batch.activities),
    buildMutationInsert(
      batch.appliedMutations.map(({id, type, memberId}) => ({
        id,
        type,
        memberId,
        uploaderId: batch.uploader.id,
      })),
    ),
  ];
}
