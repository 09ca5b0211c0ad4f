import type {PaymentMethod} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountText,
  Banner,
  Button,
  Card,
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
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const tender = useTender({balance: total, method, allowZero: true});

  function handleMethodChange(selectedMethod: PaymentMethod) {
    setMethod(selectedMethod);
    // Banknotes chosen for cash make no sense for a transfer.
    if (tender.result && tender.result.change > 0) {
      tender.setText(null);
    }
  }

  function handleSave() {
    if (tender.result) {
      const {amount} = tender.result;
      saveDraft(amount === 0 ? null : {amount, method});
    }
  }

  return (
    <StepLayout
      footer={
        <>
          <TenderOutcome tender={tender} />
          {saveError && <Banner tone="danger" message={saveError} />}
          <Button
            icon="check"
            title={t('cashier.saveOrder')}
            disabled={!tender.result}
            onPress={handleSave}
          />
        </>
      }>
      <View style={tw`py-1`}>
        <Text variant="detail" color="secondaryText" align="center">
          {t('common.total')}
        </Text>
        <AmountText align="center">{format.rupiah(total)}</AmountText>
      </View>
      <MethodTiles value={method} onChange={handleMethodChange} />
      <Card>
        <TenderInput tender={tender} />
      </Card>
    </StepLayout>
  );
}
