import {
  getBalance,
  getTrackingLink,
  type Branch,
  type Customer,
  type Language,
  type Order,
  type TemplatePlaceholder,
} from '@kilau/domain';
import {i18n} from '../../i18n';
import {createFormatter} from '../../utils/formatter';

export interface MessageSource {
  order: Pick<
    Order,
    | 'orderNumber'
    | 'status'
    | 'lines'
    | 'total'
    | 'paidAmount'
    | 'businessDate'
    | 'dueDate'
    | 'dueAt'
    | 'trackingToken'
  >;
  customer: Pick<Customer, 'name'>;
  branch: Pick<Branch, 'name' | 'timeZone'>;
  /** The business's language, which may differ from the phone's. */
  language: Language;
  serverAddress: string;
}

/** The values for `renderMessageTemplate`. Amounts are the order's stored ones. */
export function getMessageValues({
  order,
  customer,
  branch,
  language,
  serverAddress,
}: MessageSource): Record<TemplatePlaceholder, string> {
  const t = i18n.getFixedT(language);
  const format = createFormatter({
    language,
    timeZone: branch.timeZone,
    today: order.businessDate,
  });
  const dueDate = format.date(order.dueDate);
  const lines = order.lines.map(
    line =>
      `- ${line.serviceName}, ${format.quantity(line.quantity, line.unit)}: ${format.rupiah(line.lineTotal)}`,
  );
  return {
    customer: customer.name,
    order_no: order.orderNumber,
    lines: lines.join('\n'),
    total: format.rupiah(order.total),
    paid: format.rupiah(order.paidAmount),
    balance: format.rupiah(getBalance(order)),
    status: t(`messages.statusValues.${order.status}`),
    due_date: order.dueAt ? `${dueDate} ${format.time(order.dueAt)}` : dueDate,
    branch: branch.name,
    tracking_link: getTrackingLink(serverAddress, order.trackingToken),
  };
}
