import {getCashSuggestions, groupTypedAmount} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import {useValidationMessage} from '../../i18n/useValidationMessage';
import {Chip, ChipRow} from '../controls/Chip';
import {AmountText} from '../display/AmountText';
import {Text} from '../display/Text';
import {Input} from '../forms/Input';
import type {Tender} from './useTender';

/** The amount field with its one-tap amounts. */
export function TenderInput({tender}: {tender: Tender}) {
  const {t} = useTranslation();
  const format = useFormat();
  const getValidationMessage = useValidationMessage();
  const [isFocused, setIsFocused] = useState(false);
  const {balance, tenderedAmount} = tender;
  const isCash = tender.method === 'cash';
  // An empty field is how typing starts, so it is not an error yet.
  const isErrorShown = !isFocused || tender.text !== '';

  function handleBlur() {
    setIsFocused(false);
    if (tenderedAmount !== null) {
      tender.setAmount(tenderedAmount);
    }
  }

  return (
    <>
      <Input
        large
        selectTextOnFocus
        inputMode="numeric"
        label={
          isCash
            ? t('cashier.tender.cashReceived')
            : t('cashier.tender.amountReceived')
        }
        prefix={t('common.currencySymbol')}
        value={tender.text}
        error={isErrorShown ? getValidationMessage(tender.error) : undefined}
        onChangeText={text =>
          tender.setText(groupTypedAmount(tender.text, text, format.language))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      <ChipRow scrollable>
        <Chip
          label={t('cashier.tender.exact')}
          selected={tenderedAmount === balance}
          onPress={() => tender.setAmount(balance)}
        />
        {isCash &&
          getCashSuggestions(balance).map(amount => (
            <Chip
              key={amount}
              label={format.rupiah(amount)}
              selected={tenderedAmount === amount}
              onPress={() => tender.setAmount(amount)}
            />
          ))}
      </ChipRow>
    </>
  );
}

function OutcomeRow({
  label,
  amount,
  tone,
}: {
  label: string;
  amount: number;
  tone: 'success' | 'warning';
}) {
  const {tw} = useTheme();
  const format = useFormat();
  return (
    <View
      aria-live="polite"
      style={tw`min-h-14 flex-row items-center gap-3 rounded-card px-4 bg-${tone}Surface`}>
      <Text variant="subtitle" color={`${tone}Text`}>
        {label}
      </Text>
      <AmountText
        variant="heading"
        align="right"
        color={`${tone}Text`}
        style={tw`flex-1`}>
        {format.rupiah(amount)}
      </AmountText>
    </View>
  );
}

export function ChangeDue({amount}: {amount: number}) {
  const {t} = useTranslation();
  return (
    <OutcomeRow tone="success" label={t('common.change')} amount={amount} />
  );
}

/** The change to give, or the balance that a part payment leaves. */
export function TenderOutcome({tender}: {tender: Tender}) {
  const {t} = useTranslation();
  if (!tender.result || tender.tenderedAmount === tender.balance) {
    return null;
  }
  const {amount, change} = tender.result;
  return change > 0 ? (
    <ChangeDue amount={change} />
  ) : (
    <OutcomeRow
      tone="warning"
      label={t('cashier.tender.remaining')}
      amount={tender.balance - amount}
    />
  );
}
