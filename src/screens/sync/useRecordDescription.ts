import {
  getMutationAmount,
  getMutationReferences,
  getShortOrderNumber,
  type Mutation,
  type MutationType,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components';
import {useFormat} from '../../context';
import {selectMemberById} from '../../store/business/selectors';
import {selectCustomerById} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectOrderById} from '../../store/orders/selectors';
import {selectOutboxEntries} from '../../store/outbox/selectors';
import type {RootState} from '../../store/types';

const ICONS: Record<MutationType, IconName> = {
  'customer.create': 'account-plus-outline',
  'customer.update': 'account-edit-outline',
  'order.create': 'receipt-text-plus-outline',
  'order.update': 'receipt-text-edit-outline',
  'order.void': 'receipt-text-remove-outline',
  'order.correct': 'receipt-text-edit-outline',
  'status.change': 'progress-check',
  'message.open': 'message-text-outline',
  'payment.create': 'cash',
  'payment.split': 'cash-multiple',
  'payment.reverse': 'undo-variant',
  'refund.create': 'cash-refund',
  'expense.create': 'cart-outline',
  'expense.void': 'cart-remove',
  'drawer.open': 'cash-register',
  'drawer.cashIn': 'cash-plus',
  'drawer.cashOut': 'cash-minus',
  'drawer.close': 'cash-register',
};

function joinParts(parts: (string | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}

/** An order that was refused is in the outbox, but not always among the records. */
function selectUnsentOrder(state: RootState, orderId: string) {
  const creation = selectOutboxEntries(state).find(
    ({mutation}) => mutation.id === orderId,
  )?.mutation;
  return creation?.type === 'order.create' ? creation.payload : undefined;
}

/** Names the customer and order that `mutation` concerns, as far as they are loaded. */
function selectSubject(state: RootState, mutation: Mutation): string {
  if (mutation.type === 'customer.create') {
    return mutation.payload.name;
  }
  if (mutation.type === 'customer.update') {
    return selectCustomerById(state, mutation.payload.customerId)?.name ?? '';
  }
  const [orderId = mutation.id] = getMutationReferences(mutation).orderIds;
  const order =
    selectOrderById(state, orderId) ?? selectUnsentOrder(state, orderId);
  if (!order) {
    return 'note' in mutation.payload ? mutation.payload.note : '';
  }
  return joinParts([
    getShortOrderNumber(order.orderNumber),
    selectCustomerById(state, order.customerId)?.name,
  ]);
}

/** An unsent record in the cashier's words. */
export function useRecordDescription(mutation: Mutation) {
  const {t} = useTranslation();
  const format = useFormat();
  const subject = useAppSelector(state => selectSubject(state, mutation));
  const author = useAppSelector(state =>
    selectMemberById(state, mutation.memberId),
  );
  const amount =
    mutation.type === 'order.create'
      ? mutation.payload.total
      : getMutationAmount(mutation);
  const status =
    mutation.type === 'status.change'
      ? t(`common.status.${mutation.payload.toStatus}`)
      : '';
  return {
    icon: ICONS[mutation.type],
    title: t(`sync.record.${mutation.type}`, {status}),
    subject,
    amount: amount > 0 ? format.rupiah(amount) : '',
    authorship: joinParts([
      format.dateTime(mutation.occurredAt),
      author?.displayName,
    ]),
  };
}
