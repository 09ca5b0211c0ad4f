import {createContext, useContext, useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {StackParamList} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectOrderById} from '../../store/orders/selectors';
import {useLineEditor} from './lineSheet/useLineEditor';
import {useDraftForm} from './useDraftForm';
import {useStepNavigation} from './useStepNavigation';

/** The sheet that is open over the current step, other than the line sheet. */
type CashierSheet =
  | {kind: 'addCustomer'; searchText: string}
  | {kind: 'discard'; onDiscard: () => void}
  | {kind: 'draftConflict'; customerId: string};

/** The state that the cashier's steps and sheets share. */
export function useCashierFlow({
  customerId,
  correctOrderId,
}: NonNullable<StackParamList['NewOrder']>) {
  const correctedOrder = useAppSelector(state =>
    correctOrderId === undefined
      ? undefined
      : selectOrderById(state, correctOrderId),
  );
  const draft = useDraftForm(correctedOrder, customerId);
  const {form} = draft;
  const step = useWatch({control: form.control, name: 'step'});
  const [sheet, setSheet] = useState<CashierSheet | null>(() =>
    customerId !== undefined && draft.isLeftByAnotherCustomer(customerId)
      ? {kind: 'draftConflict', customerId}
      : null,
  );
  const stepNavigation = useStepNavigation({
    form,
    step,
    // A correction is not stored as a draft, so leaving it asks first.
    onLeave:
      correctedOrder &&
      (leaveScreen => setSheet({kind: 'discard', onDiscard: leaveScreen})),
  });
  const lineEditor = useLineEditor(form);

  function selectCustomer(selectedId: string) {
    if (draft.isLeftByAnotherCustomer(selectedId)) {
      setSheet({kind: 'draftConflict', customerId: selectedId});
    } else {
      setSheet(null);
      draft.assignCustomer(selectedId);
    }
  }

  return {
    ...draft,
    ...stepNavigation,
    step,
    correctedOrder,
    lineEditor,
    sheet,
    setSheet,
    selectCustomer,
  };
}

export const CashierContext = createContext<ReturnType<
  typeof useCashierFlow
> | null>(null);

export function useCashier() {
  const flow = useContext(CashierContext);
  if (!flow) {
    throw new Error('useCashier requires a CashierContext ancestor.');
  }
  return flow;
}
