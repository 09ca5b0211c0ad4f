import {getBusinessDate} from '../dates';
import {canAccessBranch} from '../orders/permissions';
import type {Customer} from '../types/business';
import type {MutationContext} from '../types/mutation';
import type {Order} from '../types/order';
import {assertPermitted, MutationRejection} from './rejection';

export function requireBranchAccess(
  context: MutationContext,
  branchId: string,
): void {
  assertPermitted(
    canAccessBranch(context.uploader, branchId),
    `write to branch ${branchId}`,
  );
}

export function getBranchDate(
  context: MutationContext,
  branchId: string,
  timestamp: string,
): string {
  const branch = context.getBranch(branchId);
  if (!branch) {
    throw new MutationRejection(
      'branch_not_found',
      `Branch ${branchId} does not exist`,
    );
  }
  return getBusinessDate(timestamp, branch.timeZone);
}

export function requireCustomer(
  context: MutationContext,
  customerId: string,
): Customer {
  const customer = context.getCustomer(customerId);
  if (!customer) {
    throw new MutationRejection(
      'customer_not_found',
      `Customer ${customerId} does not exist`,
    );
  }
  return customer;
}

export function requireOrder(context: MutationContext, orderId: string): Order {
  const order = context.getOrder(orderId);
  if (!order) {
    throw new MutationRejection(
      'order_not_found',
      `Order ${orderId} does not exist`,
    );
  }
  requireBranchAccess(context, order.branchId);
  return order;
}
