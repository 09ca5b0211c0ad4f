import {formatPhoneNumber, getTrackingLink} from '@kilau/domain';

import type {PaperDocument} from '../printing/PaperDocument';
import {
  buildBalanceRows,
  buildLineRow,
  buildPaymentRows,
  buildTotalRows,
} from './amountRows';
import {buildDueField, buildField, buildIntakeFields} from './fieldRows';
import {getPaperLocale, type ReceiptSource} from './ReceiptSource';

function joinPresent(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The one model behind the receipt screen, the shared image and the printed receipt. */
export function buildReceipt(
  source: ReceiptSource,
  {isCopy = false} = {},
): PaperDocument {
  const {order, business, branch, customer} = source;
  const locale = getPaperLocale(source);
  const {t, format} = locale;
  const contactLines = [
    customer?.phone ? formatPhoneNumber(customer.phone) : '',
    customer?.address ?? '',
  ].filter(Boolean);

  return {
    title: business.name,
    headerLines: [
      joinPresent(
        branch.name,
        branch.address,
        branch.phone && formatPhoneNumber(branch.phone),
      ),
      business.receiptHeader,
    ].filter(Boolean),
    mark: joinPresent(
      order.status === 'void' && t('receipt.paper.void'),
      isCopy && t('receipt.paper.copy'),
    ),
    sections: [
      [
        ...buildField(t('receipt.paper.order'), order.orderNumber),
        ...buildField(
          t('receipt.paper.customer'),
          customer?.name,
          contactLines,
        ),
        ...buildField(
          t('receipt.paper.received'),
          format.fullDateTime(order.createdAt),
        ),
        ...buildDueField(order, locale),
        ...buildField(t('receipt.paper.cashier'), source.cashierName),
        ...buildIntakeFields(order, locale),
      ],
      order.lines.map(line => buildLineRow(line, locale)),
      [
        ...buildTotalRows(order, locale),
        ...buildPaymentRows(order, locale),
        ...buildBalanceRows(order, locale),
      ],
    ],
    qrCode: {
      content: getTrackingLink(source.serverAddress, order.trackingToken),
      caption: t('receipt.paper.track'),
    },
    footer: business.receiptFooter,
  };
}
