import {getBranchDate} from '../mutations/lookups';
import type {DrawerEvent, Expense} from '../types/cash';
import type {Mutation, MutationContext, RecordChanges} from '../types/mutation';
import type {Order} from '../types/order';
import {createDetails} from './createDetails';
import {getOrderActivities} from './getOrderActivities';
import type {Activity, BranchActivityDetails} from './types';

/**
 * The log entries for a mutation's `changes`. `context` must still return the
 * records as they were before the mutation.
 */
export function getMutationActivities(
  mutation: Mutation,
  changes: RecordChanges,
  context: MutationContext,
): Activity[] {
  const getReplacement = (order: Order) =>
    changes.orders.find(({id}) => id === order.replacedByOrderId);
  return [
    ...changes.orders.flatMap(order =>
      getOrderActivities(
        order,
        context.getOrder(order.id),
        getReplacement(order),
      ),
    ),
    ...changes.expenses.map(getExpenseActivity),
    ...changes.drawerEvents.flatMap(getDrawerActivities),
  ].map(details => ({
    ...details,
    memberId: mutation.memberId,
    uploaderId: context.uploader.id,
    occurredAt: mutation.occurredAt,
    businessDate: getBranchDate(context, details.branchId, mutation.occurredAt),
  }));
}

function getExpenseActivity(expense: Expense): BranchActivityDetails {
  const {branchId, amount, category, voided} = expense;
  return createDetails(voided ? 'expenseVoided' : 'expenseRecorded', {
    branchId,
    amount,
    subject: category,
    note: voided ? voided.reason : expense.note,
  });
}

function getDrawerActivities(event: DrawerEvent): BranchActivityDetails[] {
  const {branchId, amount, note, closing} = event;
  if (event.kind === 'cashOut') {
    return [createDetails('cashWithdrawn', {branchId, amount, note})];
  }
  if (closing && amount !== closing.expectedAmount) {
    return [
      createDetails('drawerDifference', {
        branchId,
        amount: amount - closing.expectedAmount,
        referenceAmount: closing.expectedAmount,
        note,
      }),
    ];
  }
  return [];
}
