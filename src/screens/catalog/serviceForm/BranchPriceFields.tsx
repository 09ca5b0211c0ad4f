import {validateUnitPrice} from '@kilau/domain';
import {useFieldArray, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Footnote, MoneyField, Section} from '../../../components';
import type {ServiceValues} from './serviceValues';

export function BranchPriceFields({
  control,
}: {
  control: Control<ServiceValues>;
}) {
  const {t} = useTranslation();
  const {fields} = useFieldArray({control, name: 'branchPrices'});
  const usualPrice = useWatch({control, name: 'price'});

  const hasBranchPrice = fields.some(field => field.price !== '');
  if (fields.length < 2 && !hasBranchPrice) {
    return null;
  }
  return (
    <Section title={t('catalog.form.branchPrices')}>
      <Card>
        {fields.map((field, index) => (
          <MoneyField
            optional
            key={field.id}
            control={control}
            name={`branchPrices.${index}.price`}
            label={field.branchName}
            placeholder={usualPrice}
            validate={validateUnitPrice}
          />
        ))}
      </Card>
      <Footnote>{t('catalog.form.branchPricesHint')}</Footnote>
    </Section>
  );
}
