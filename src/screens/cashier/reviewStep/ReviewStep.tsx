import {LIMITS, validateReason} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorBanner,
  IntakeFields,
  OrderSummary,
  Row,
  TextField,
} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {useCashier} from '../CashierContext';
import {StepLayout} from '../StepLayout';
import {useDraftTotals} from '../useDraftTotals';
import {useSaveDraft} from '../useSaveDraft';
import {CorrectionNotice} from './CorrectionNotice';
import {DiscountField} from './DiscountField';
import {useSuggestedDue} from './useSuggestedDue';

export function ReviewStep() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {form, correctedOrder, goToStep, lineEditor} = useCashier();
  const {pricedOrder, isOverLimit} = useDraftTotals();
  const {saveDraft, saveError} = useSaveDraft();
  useSuggestedDue();

  const handleSave = form.handleSubmit(() => saveDraft(null));
  const handlePay = form.handleSubmit(() => goToStep('payment'));
  const errorMessage = isOverLimit
    ? t('cashier.review.totalLimit', {max: format.rupiah(LIMITS.orderTotal)})
    : saveError;

  const actions =
    correctedOrder || pricedOrder.total === 0 ? (
      <Button
        icon="check"
        title={
          correctedOrder ? t('cashier.correction.save') : t('cashier.saveOrder')
        }
        disabled={isOverLimit}
        onPress={handleSave}
      />
    ) : (
      <Row style={tw`items-stretch`}>
        <Button
          variant="secondary"
          title={t('cashier.review.payLater')}
          disabled={isOverLimit}
          onPress={handleSave}
        />
        <Button
          title={t('cashier.review.pay', {
            amount: format.rupiah(pricedOrder.total),
          })}
          disabled={isOverLimit}
          onPress={handlePay}
          style={tw`flex-1`}
        />
      </Row>
    );

  return (
    <StepLayout
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          {actions}
        </>
      }>
      {correctedOrder && (
        <CorrectionNotice
          order={correctedOrder}
          correctedTotal={pricedOrder.total}
        />
      )}
      <OrderSummary order={pricedOrder} onLinePress={lineEditor.editLine} />
      <Card>
        {correctedOrder && (
          <TextField
            control={form.control}
            name="correctionReason"
            label={t('cashier.correction.reason')}
            placeholder={t('cashier.correction.reasonPlaceholder')}
            validate={validateReason}
          />
        )}
        <DiscountField />
        <IntakeFields minDueDate={format.today} />
      </Card>
    </StepLayout>
  );
}
