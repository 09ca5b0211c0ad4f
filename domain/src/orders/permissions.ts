import type {Business, Member} from '../types/business';
import type {Order, Payment} from '../types/order';

type Actor = Pick<Member, 'id' | 'role' | 'branchId'>;

export function canAccessBranch(member: Actor, branchId: string): boolean {
  return member.role === 'owner' || member.branchId === branchId;
}

export function canCorrectOrder(
  member: Actor,
  order: Pick<Order, 'status'>,
  business: Pick<Business, 'employeesCanCorrectOrders'>,
): boolean {
  return (
    member.role === 'owner' ||
    (business.employeesCanCorrectOrders && order.status === 'received')
  );
}

export function canReversePayment(
  member: Actor,
  payment: Payment,
  businessDate: string,
): boolean {
  return (
    member.role === 'owner' ||
    (payment.receivedBy === member.id && payment.businessDate === businessDate)
  );
}
