import {
  UNITS,
  validateName,
  validateQuantity,
  validateUnitPrice,
} from '@kilau/domain';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FieldFrame,
  MoneyField,
  NumberField,
  SegmentedControl,
  TextField,
} from '../../../components';
import type {ServiceValues} from './serviceValues';

export function PricingFields({control}: {control: Control<ServiceValues>}) {
  const {t} = useTranslation();
  const {field: unit} = useController({control, name: 'unit'});
  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label={t('catalog.form.name')}
        placeholder={t('catalog.form.namePlaceholder')}
        autoCapitalize="sentences"
        validate={validateName}
      />
      <FieldFrame label={t('catalog.form.unit')}>
        <SegmentedControl
          label={t('catalog.form.unit')}
          options={UNITS.map(value => ({
            value,
            label: t(`catalog.perUnit.${value}`),
          }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </FieldFrame>
      <MoneyField
        control={control}
        name="price"
        label={t('catalog.form.price')}
        suffix={`/${t(`common.unit.${unit.value}`)}`}
        hint={unit.value === 'm2' ? t('catalog.form.areaHint') : undefined}
        validate={validateUnitPrice}
      />
      {unit.value === 'kg' && (
        <NumberField
          decimal
          optional
          control={control}
          name="minimumQuantity"
          label={t('catalog.form.minimum')}
          placeholder={t('common.optional')}
          hint={t('catalog.form.minimumHint')}
          suffix={t('common.unit.kg')}
          validate={weight => validateQuantity(weight, 'kg')}
        />
      )}
    </Card>
  );
}
