import {formatOrderNumber, type Order} from '@kilau/domain';

type NumberParts = Parameters<typeof formatOrderNumber>[0];

/** `orders` is sorted newest first, so only the day's orders are visited. */
function isNumberInUse(orders: readonly Order[], parts: NumberParts) {
  const orderNumber = formatOrderNumber(parts);
  for (const order of orders) {
    if (order.businessDate < parts.businessDate) {
      break;
    }
    if (order.orderNumber === orderNumber) {
      return true;
    }
  }
  return false;
}

/**
 * The first number after `lastParts` that none of `orders` has. The day's counter
 * is behind them when a power cut has undone its last write.
 */
export function getNextOrderNumber(
  orders: readonly Order[],
  lastParts: NumberParts,
) {
  let sequenceNumber = lastParts.sequenceNumber + 1;
  while (isNumberInUse(orders, {...lastParts, sequenceNumber})) {
    sequenceNumber += 1;
  }
  const orderNumber = formatOrderNumber({...lastParts, sequenceNumber});
  return {sequenceNumber, orderNumber};
}
