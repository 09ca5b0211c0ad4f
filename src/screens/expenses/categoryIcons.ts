import type {ExpenseCategory} from '@kilau/domain';
import type {IconName} from '../../components';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  supplies: 'bottle-tonic-outline',
  utilities: 'flash-outline',
  wages: 'account-cash-outline',
  rent: 'store-outline',
  transport: 'moped-outline',
  maintenance: 'wrench-outline',
  other: 'dots-horizontal',
};
