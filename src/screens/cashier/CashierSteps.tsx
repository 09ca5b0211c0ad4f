import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import {
  CashierContext,
  useCashierFlow,
  type CashierOptions,
} from './CashierContext';
import {CustomerStep} from './customerStep/CustomerStep';
import {DraftSheets} from './DraftSheets';
import {LineSheet} from './lineSheet/LineSheet';
import {PaymentStep} from './paymentStep/PaymentStep';
import {ReviewStep} from './reviewStep/ReviewStep';
import {ServicesStep} from './servicesStep/ServicesStep';

const STEP_COMPONENTS = {
  customer: CustomerStep,
  services: ServicesStep,
  review: ReviewStep,
  payment: PaymentStep,
};

export function CashierSteps(options: CashierOptions) {
  const {t} = useTranslation();
  const flow = useCashierFlow(options);
  const Step = STEP_COMPONENTS[flow.step];

  if (!flow.canTakeOrder) {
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
        {flow.addCustomerSheet}
        <LineSheet />
        <DraftSheets />
      </CashierContext>
    </FormProvider>
  );
}
