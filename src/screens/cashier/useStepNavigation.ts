import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {
  CASHIER_STEPS,
  type CashierStep,
  type OrderDraft,
} from '../../store/draft/orderDraft';

interface StepNavigationOptions {
  form: UseFormReturn<OrderDraft>;
  step: CashierStep;
  /** Decides whether Back on the first step leaves the screen. */
  onLeave?: (leaveScreen: () => void) => void;
}

/** Makes the back button, Android's Back and iOS's swipe go one step back. */
export function useStepNavigation({
  form,
  step,
  onLeave,
}: StepNavigationOptions) {
  const navigation = useNavigation();
  const previousStep = CASHIER_STEPS[CASHIER_STEPS.indexOf(step) - 1];

  function goToStep(nextStep: CashierStep) {
    Keyboard.dismiss();
    form.setValue('step', nextStep);
  }

  usePreventRemove(
    previousStep !== undefined || onLeave !== undefined,
    ({data: {action}}) => {
      const leaveScreen = () => navigation.dispatch(action);
      const isBack = action.type === 'GO_BACK' || action.type === 'POP';
      if (isBack && previousStep) {
        goToStep(previousStep);
      } else if (isBack && onLeave) {
        onLeave(leaveScreen);
      } else {
        leaveScreen();
      }
    },
  );

  return {goToStep};
}
