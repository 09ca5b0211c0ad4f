import {getShortOrderNumber, getTrackingLink} from '@kilau/domain';

import type {BagTag} from '../printing/PaperDocument';
import {buildDueField, buildIntakeFields} from './fieldRows';
import {getPaperLocale, type ReceiptSource} from './ReceiptSource';

export function buildBagTag(source: ReceiptSource): BagTag {
  const {order} = source;
  const locale = getPaperLocale(source);
  return {
    shortOrderNumber: getShortOrderNumber(order.orderNumber),
    orderNumber: order.orderNumber,
    customerName: source.customer?.name ?? '',
    mark: order.status === 'void' ? locale.t('receipt.paper.void') : undefined,
    services: order.lines.map(line => ({
      kind: 'amount',
      label: line.serviceName,
      // Staff check the bag against the scale, so the tag has the measured weight.
      value: locale.format.quantity(
        line.measuredQuantity ?? line.quantity,
        line.unit,
      ),
    })),
    fields: [
      ...buildDueField(order, locale),
      ...buildIntakeFields(order, locale),
    ],
    qrCodeContent: getTrackingLink(source.serverAddress, order.trackingToken),
  };
}
