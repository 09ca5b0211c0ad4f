import type {Order} from '@kilau/domain';

import type {PaperRow} from '../printing/PaperDocument';
import type {PaperLocale} from './ReceiptSource';

/** Returns no row for an empty `value`. */
export function buildField(
  label: string,
  value: string | null | undefined,
  details?: string[],
): PaperRow[] {
  return value ? [{kind: 'field', label, value, details}] : [];
}

export function buildDueField(
  order: Order,
  {t, format}: PaperLocale,
): PaperRow[] {
  const date = format.datePattern(order.dueDate, 'ddd, D MMM YYYY');
  return buildField(
    t('receipt.paper.due'),
    order.dueAt ? `${date} ${format.time(order.dueAt)}` : date,
  );
}

/** What the cashier noted about the laundry. */
export function buildIntakeFields(
  order: Order,
  {t, format}: PaperLocale,
): PaperRow[] {
  return [
    ...buildField(
      t('receipt.paper.pieces'),
      order.pieceCount ? format.number(order.pieceCount) : null,
    ),
    ...buildField(t('receipt.paper.fragrance'), order.fragrance),
    ...buildField(t('common.note'), order.note),
  ];
}
