import {
  groupTypedAmount,
  validateDiscount,
  type DiscountType,
} from '@kilau/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame, Input, Row, SegmentedControl} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {useValidationMessage} from '../../../i18n/useValidationMessage';
import {useCashier} from '../CashierContext';
import {parseDiscountValue} from '../useDraftTotals';

export function DiscountField() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {language} = useFormat();
  const getValidationMessage = useValidationMessage();
  const {form} = useCashier();
  const typeField = useController({
    control: form.control,
    name: 'discountType',
  }).field;
  const {field, fieldState} = useController({
    control: form.control,
    name: 'discountText',
    rules: {
      validate: (text, {discountType}) =>
        getValidationMessage(
          validateDiscount(
            discountType,
            parseDiscountValue(discountType, text),
          ),
        ),
    },
  });

  function handleChangeText(text: string) {
    field.onChange(
      typeField.value === 'amount'
        ? groupTypedAmount(field.value, text, language)
        : text,
    );
  }

  async function handleTypeChange(type: DiscountType) {
    typeField.onChange(type);
    await form.trigger('discountText');
  }

  return (
    <FieldFrame label={t('common.discount')}>
      <Row style={tw`items-start`}>
        <SegmentedControl
          label={t('cashier.review.discountType')}
          options={[
            {value: 'amount', label: t('common.currencySymbol')},
            {value: 'percent', label: '%'},
          ]}
          value={typeField.value}
          onChange={handleTypeChange}
          style={tw`w-28`}
        />
        <Input
          ref={field.ref}
          aria-label={t('common.discount')}
          inputMode={typeField.value === 'percent' ? 'decimal' : 'numeric'}
          placeholder="0"
          selectTextOnFocus
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={handleChangeText}
          onBlur={field.onBlur}
          style={tw`flex-1`}
        />
      </Row>
    </FieldFrame>
  );
}
