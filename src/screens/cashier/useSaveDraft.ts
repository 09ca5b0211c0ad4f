import type {PaymentInput} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {toIntakeDetails} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {storeDraft} from '../../store/draft/thunks';
import {useAppDispatch} from '../../store/hooks';
import {
  createId,
  saveOrder,
  saveOrderCorrection,
} from '../../store/outbox/thunks';
import {useCashier} from './CashierContext';
import {useDraftTotals} from './useDraftTotals';

/** Saves the draft with the totals on the screen. A failure keeps the draft. */
export function useSaveDraft() {
  const navigation = useNavigation<ScreenProps<'NewOrder'>['navigation']>();
  const dispatch = useAppDispatch();
  const {timeZone} = useFormat();
  const getErrorMessage = useErrorMessage();
  const {form, correctedOrder, goToStep} = useCashier();
  const {pricedOrder} = useDraftTotals();
  const [saveError, setSaveError] = useState<string>();

  function saveDraft(
    payment: Omit<PaymentInput, 'id'> | null,
    changeAmount = 0,
  ) {
    const draft = form.getValues();
    if (draft.customerId === null) {
      goToStep('customer');
      return;
    }
    const id = draft.orderId;
    const order = {
      ...pricedOrder,
      ...toIntakeDetails(draft, timeZone),
      customerId: draft.customerId,
    };
    const result = correctedOrder
      ? dispatch(
          saveOrderCorrection({
            id,
            orderId: correctedOrder.id,
            reason: draft.correctionReason.trim(),
            order,
          }),
        )
      : dispatch(
          saveOrder({
            id,
            order,
            payment: payment && {...payment, id: dispatch(createId())},
          }),
        );
    if (!result.saved) {
      setSaveError(getErrorMessage(result.errorCode));
      return;
    }
    const params = {orderId: id, isNew: true, changeAmount};
    if (correctedOrder) {
      // The replacement takes over the original's screen, so Back skips the void order.
      navigation.popTo('OrderDetail', params);
    } else {
      dispatch(storeDraft(null));
      navigation.replace('OrderDetail', params);
    }
  }

  return {saveDraft, saveError};
}
