import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {CashierContext, useCashierFlow} from './CashierContext';
import {CustomerStep} from './customerStep/CustomerStep';
import {DraftSheets} from './DraftSheets';
import {LineSheet} from './lineSheet/LineSheet';
import {PaymentStep} from './paymentStep/PaymentStep';
import {ReviewStep} from './reviewStep/ReviewStep';
import {ServicesStep} from './servicesStep/ServicesStep';
import {AddCustomerSheet} from './customerStep/AddCustomerSheet';

const STEP_COMPONENTS = {
  customer: CustomerStep,
  services: ServicesStep,
  review: ReviewStep,
  payment: PaymentStep,
};

export function NewOrderScreen({route}: ScreenProps<'NewOrder'>) {
  const {t} = useTranslation();
  const branch = useAppSelector(selectCurrentBranch);
  const flow = useCashierFlow(route.params ?? {});
  const Step = STEP_COMPONENTS[flow.step];

  // An order that was already being entered can still be saved.
  if (!branch.active && flow.step === 'customer' && !flow.correctedOrder) {
    return (
      <Screen title={t('cashier.title')}>
        <EmptyState
          icon="store-off-outline"
          tone="neutral"
          title={t('cashier.branchInactive.title')}
          message={t('cashier.branchInactive.message')}
        />
      </Screen>
    );
  }

  // The sheets outlive the steps, so that each finishes closing after a step change.
  return (
    <FormProvider {...flow.form}>
      <CashierContext value={flow}>
        <Step />
        <AddCustomerSheet />
        <LineSheet />
        <DraftSheets />
      </CashierContext>
    </FormProvider>
  );
}
