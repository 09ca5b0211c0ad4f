import type {Order} from '@kilau/domain';
import {createContext, useContext, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useSheet} from '../../components';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {AddCustomerSheet} from './customerStep/AddCustomerSheet';
import {useLineEditor} from './lineSheet/useLineEditor';
import {useDraftForm} from './useDraftForm';
import {useStepNavigation} from './useStepNavigation';

type DraftSheet =
  | {kind: 'discardDraft'}
  | {kind: 'discardCorrection'; leaveScreen: () => void}
  | {kind: 'draftConflict'; customerId: string};

export interface CashierOptions {
  /** Skips the first step. */
  customerId: string | undefined;
  correctedOrder: Order | undefined;
}

/** The state that the cashier's steps and sheets share. */
export function useCashierFlow({customerId, correctedOrder}: CashierOptions) {
  const branch = useAppSelector(selectCurrentBranch);
  const draft = useDraftForm(correctedOrder, customerId);
  const {form} = draft;
  const [step, lines] = useWatch({
    control: form.control,
    name: ['step', 'lines'],
  });
  const hasLines = lines.length > 0;
  // An inactive branch can still save an order that was already being entered.
  const canTakeOrder =
    branch.active || hasLines || correctedOrder !== undefined;
  const [sheet, setSheet] = useState<DraftSheet | null>(() =>
    customerId !== undefined && draft.isLeftByAnotherCustomer(customerId)
      ? {kind: 'draftConflict', customerId}
      : null,
  );
  const [addCustomerSheet, openAddCustomerSheet] = useSheet(AddCustomerSheet);
  const stepNavigation = useStepNavigation({
    form,
    step: canTakeOrder ? step : 'customer',
    // A correction is not stored as a draft, so leaving it asks first.
    onLeave:
      correctedOrder &&
      (leaveScreen => setSheet({kind: 'discardCorrection', leaveScreen})),
  });
  const lineEditor = useLineEditor(form);

  function selectCustomer(selectedId: string) {
    if (draft.isLeftByAnotherCustomer(selectedId)) {
      setSheet({kind: 'draftConflict', customerId: selectedId});
    } else {
      draft.assignCustomer(selectedId);
    }
  }

  return {
    ...draft,
    ...stepNavigation,
    step,
    hasLines,
    canTakeOrder,
    correctedOrder,
    lineEditor,
    sheet,
    setSheet,
    selectCustomer,
    addCustomerSheet,
    addCustomer: (searchText: string) =>
      openAddCustomerSheet({searchText, onSelect: selectCustomer}),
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
