import type {ActivityKind} from '@kilau/domain';
import type {IconName} from '../../components';
import type {Tone} from '../../theme';

export const ACTIVITY_APPEARANCE: Record<
  ActivityKind,
  {icon: IconName; tone: Tone}
> = {
  orderVoided: {icon: 'close-circle-outline', tone: 'danger'},
  orderCorrected: {icon: 'file-edit-outline', tone: 'warning'},
  discountGiven: {icon: 'sale-outline', tone: 'primary'},
  priceChanged: {icon: 'tag-edit-outline', tone: 'warning'},
  unpaidHandover: {icon: 'cash-clock', tone: 'warning'},
  refundPaid: {icon: 'cash-refund', tone: 'danger'},
  paymentReversed: {icon: 'undo-variant', tone: 'danger'},
  expenseRecorded: {icon: 'cash-minus', tone: 'primary'},
  expenseVoided: {icon: 'cash-remove', tone: 'warning'},
  cashWithdrawn: {icon: 'bank-transfer-out', tone: 'primary'},
  drawerDifference: {icon: 'cash-register', tone: 'danger'},
  staffJoined: {icon: 'account-plus-outline', tone: 'success'},
  staffMoved: {icon: 'account-arrow-right-outline', tone: 'neutral'},
  staffDeactivated: {icon: 'account-off-outline', tone: 'neutral'},
  staffReactivated: {icon: 'account-check-outline', tone: 'success'},
};
