import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountText,
  Button,
  Card,
  DoubleTapGuard,
  ErrorBanner,
  TenderInput,
  TenderOutcome,
  Text,
  useTender,
} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {StepLayout} from '../StepLayout';
import {useDraftTotals} from '../useDraftTotals';
import {useSaveDraft} from '../useSaveDraft';
import {MethodTiles} from './MethodTiles';

export function PaymentStep() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {total} = useDraftTotals().pricedOrder;
  const {saveDraft, saveError} = useSaveDraft();
  const tender = useTender({balance: total, allowZero: true});

  function handleSave() {
    if (tender.result) {
      const {amount, change} = tender.result;
      saveDraft(amount === 0 ? null : {amount, method: tender.method}, change);
    }
  }

  return (
    <StepLayout
      footer={
        <>
          <TenderOutcome tender={tender} />
          <ErrorBanner message={saveError} />
          <DoubleTapGuard>
            <Button
              icon="check"
              title={t('cashier.saveOrder')}
              disabled={!tender.result}
              onPress={handleSave}
            />
          </DoubleTapGuard>
        </>
      }>
      <View style={tw`py-1`}>
        <Text variant="detail" color="secondaryText" align="center">
          {t('common.total')}
        </Text>
        <AmountText align="center">{format.rupiah(total)}</AmountText>
      </View>
      <MethodTiles value={tender.method} onChange={tender.selectMethod} />
      <Card>
        <TenderInput tender={tender} />
      </Card>
    </StepLayout>
  );
}
