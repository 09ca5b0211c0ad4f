import type {IconName} from '../../components';
import type {ExportKind, ImportKind} from '../../navigation/types';

export const IMPORT_KINDS: ImportKind[] = ['customers', 'services'];

export const EXPORT_KINDS: ExportKind[] = [
  'report',
  'orders',
  'lines',
  'payments',
  'expenses',
  ...IMPORT_KINDS,
];

export const KIND_ICONS: Record<ExportKind, IconName> = {
  report: 'chart-bar',
  orders: 'receipt-text-outline',
  lines: 'format-list-bulleted',
  payments: 'cash-multiple',
  expenses: 'cash-minus',
  customers: 'account-group-outline',
  services: 'tag-outline',
};

/** Customers and services belong to no date or branch. */
export function isDatedKind(kind: ExportKind): boolean {
  return kind !== 'customers' && kind !== 'services';
}
