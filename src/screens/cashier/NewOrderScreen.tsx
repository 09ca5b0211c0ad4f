import {useTranslation} from 'react-i18next';
import {OrderNotFound, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectOrderById} from '../../store/orders/selectors';
import {CashierSteps} from './CashierSteps';

export function NewOrderScreen({route}: ScreenProps<'NewOrder'>) {
  const {t} = useTranslation();
  const {customerId, correctOrderId} = route.params ?? {};
  const branchId = useAppSelector(selectCurrentBranch).id;
  const correctedOrder = useAppSelector(state =>
    correctOrderId === undefined
      ? undefined
      : selectOrderById(state, correctOrderId),
  );

  // Without its original, a correction would be saved as a second order.
  if (correctOrderId !== undefined && !correctedOrder) {
    return (
      <Screen title={t('orders.detail.correct')}>
        <OrderNotFound />
      </Screen>
    );
  }

  // A draft has one branch's prices, and an employee can be moved at any time.
  return (
    <CashierSteps
      key={branchId}
      customerId={customerId}
      correctedOrder={correctedOrder}
    />
  );
}
