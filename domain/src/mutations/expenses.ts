import {
  validateNote,
  validatePositiveAmount,
  validateReason,
} from '../validation/fields';
import type {MutationHandler} from './handler';
import {getBranchDate, requireBranchAccess} from './lookups';
import {assertPermitted, assertValid, MutationRejection} from './rejection';

export const createExpense: MutationHandler<'expense.create'> = (
  {id, memberId, occurredAt, payload},
  context,
) => {
  if (context.getExpense(id)) {
    return {};
  }
  const {branchId, category, amount, method, note} = payload;
  requireBranchAccess(context, branchId);
  assertValid('amount', validatePositiveAmount(amount));
  assertValid('note', validateNote(note));
  const expense = {
    id,
    version: 0,
    branchId,
    category,
    amount,
    method,
    note,
    createdBy: memberId,
    createdAt: occurredAt,
    businessDate: getBranchDate(context, branchId, occurredAt),
    voided: null,
  };
  return {expenses: [expense]};
};

export const voidExpense: MutationHandler<'expense.void'> = (
  {id, memberId, occurredAt, payload},
  context,
) => {
  assertPermitted(context.uploader.role === 'owner', 'void an expense');
  assertValid('reason', validateReason(payload.reason));
  const expense = context.getExpense(payload.expenseId);
  if (!expense) {
    throw new MutationRejection(
      'expense_not_found',
      `Expense ${payload.expenseId} does not exist`,
    );
  }
  const voided = {
    id,
    reason: payload.reason,
    voidedBy: memberId,
    voidedAt: occurredAt,
  };
  return expense.voided ? {} : {expenses: [{...expense, voided}]};
};
