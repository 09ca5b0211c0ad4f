import type {OrderStatus, PaymentMethod, PaymentState} from '@kilau/domain';
import type {Tone} from '../../theme';
import type {IconName} from './Icon';

export const STATUS_APPEARANCE: Record<
  OrderStatus,
  {icon: IconName; tone: Tone}
> = {
  received: {icon: 'basket-outline', tone: 'neutral'},
  processing: {icon: 'washing-machine', tone: 'primary'},
  done: {icon: 'check-circle-outline', tone: 'success'},
  delivered: {icon: 'hand-extended-outline', tone: 'neutral'},
  void: {icon: 'cancel', tone: 'danger'},
};

export const PAYMENT_STATE_TONES: Record<PaymentState, Tone> = {
  unpaid: 'danger',
  partial: 'warning',
  paid: 'success',
};

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  transfer: 'bank-outline',
  ewallet: 'qrcode',
  other: 'dots-horizontal',
};
