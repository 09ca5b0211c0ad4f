import {mergeChanges, type MutationHandler} from './handler';
import {requireOrder} from './lookups';
import {assertValidOrderDetails} from './orderValidation';

export const updateOrder: MutationHandler<'order.update'> = (
  {occurredAt, payload},
  context,
) => {
  assertValidOrderDetails(payload.changes);
  // Named one by one, so that no other field of the order can be overwritten.
  const {note, dueDate, dueAt, pieceCount, fragrance, rackLocation} =
    payload.changes;
  const order = mergeChanges(requireOrder(context, payload.orderId), {
    note,
    dueDate,
    dueAt,
    pieceCount,
    fragrance,
    rackLocation,
  });
  return order ? {orders: [{...order, updatedAt: occurredAt}]} : {};
};

export const recordOpenedMessage: MutationHandler<'message.open'> = (
  {occurredAt, payload},
  context,
) => {
  const order = requireOrder(context, payload.orderId);
  const previousMessage = order.openedMessages.find(
    message => message.status === payload.status,
  );
  if (previousMessage && previousMessage.openedAt >= occurredAt) {
    return {};
  }
  const openedMessages = [
    ...order.openedMessages.filter(message => message !== previousMessage),
    {status: payload.status, openedAt: occurredAt},
  ];
  return {orders: [{...order, openedMessages, updatedAt: occurredAt}]};
};
