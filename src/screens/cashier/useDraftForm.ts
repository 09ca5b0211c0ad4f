import type {Order} from '@kilau/domain';
import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {toIntakeValues} from '../../components';
import {useFormat} from '../../context';
import {createEmptyDraft, type OrderDraft} from '../../store/draft/orderDraft';
import {loadDraft, storeDraft} from '../../store/draft/thunks';
import {useAppDispatch} from '../../store/hooks';
import {createId} from '../../store/outbox/thunks';

/**
 * Holds the draft in a form. A new order's draft is stored on every change once
 * it has a line, and restored when the cashier opens again.
 */
export function useDraftForm(
  correctedOrder: Order | undefined,
  initialCustomerId: string | undefined,
) {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const isCorrection = correctedOrder !== undefined;
  const createDraft = () =>
    createEmptyDraft(dispatch(createId()), format.today);

  function createCorrectionDraft(order: Order): OrderDraft {
    return {
      ...createDraft(),
      ...toIntakeValues(order, format.timeZone),
      step: 'services',
      customerId: order.customerId,
      lines: order.lines.map(line => ({...line, id: dispatch(createId())})),
      discountType: order.discount.type,
      discountText:
        order.discount.value === 0 ? '' : format.number(order.discount.value),
    };
  }

  function getInitialDraft(): OrderDraft {
    if (correctedOrder) {
      return createCorrectionDraft(correctedOrder);
    }
    const storedDraft = dispatch(loadDraft());
    if (storedDraft) {
      // The review step checks the fields and the due date again before payment.
      return storedDraft.step === 'payment'
        ? {...storedDraft, step: 'review'}
        : storedDraft;
    }
    return initialCustomerId === undefined
      ? createDraft()
      : {...createDraft(), customerId: initialCustomerId, step: 'services'};
  }

  const [initialDraft] = useState(getInitialDraft);
  const form = useForm<OrderDraft>({
    mode: 'onTouched',
    defaultValues: initialDraft,
  });
  const isRestored = useRef(!isCorrection && initialDraft.lines.length > 0);
  const [isDraftStored, setIsDraftStored] = useState(true);

  useEffect(() => {
    if (isCorrection) {
      return;
    }
    return form.subscribe({
      formState: {values: true},
      callback: ({values}) =>
        setIsDraftStored(
          dispatch(storeDraft(values.lines.length > 0 ? values : null)),
        ),
    });
  }, [dispatch, form, isCorrection]);

  return {
    form,
    isDraftStored,
    /** True when the lines were entered on an earlier visit, for someone else. */
    isLeftByAnotherCustomer(customerId: string) {
      const draft = form.getValues();
      return (
        isRestored.current &&
        draft.lines.length > 0 &&
        draft.customerId !== customerId
      );
    },
    assignCustomer(customerId: string) {
      isRestored.current = false;
      form.setValue('customerId', customerId);
      form.setValue('step', 'services');
    },
    discardDraft() {
      isRestored.current = false;
      form.reset(createDraft());
      dispatch(storeDraft(null));
    },
  };
}
