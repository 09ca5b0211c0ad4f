import {validateEstimatedDays, validateTurnaroundHours} from '@kilau/domain';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, NumberField, SwitchField} from '../../../components';
import type {ServiceValues} from './serviceValues';

export function TurnaroundFields({control}: {control: Control<ServiceValues>}) {
  const {t} = useTranslation();
  const isExpress = useWatch({control, name: 'isExpress'});
  return (
    <Card>
      {!isExpress && (
        <NumberField
          control={control}
          name="estimatedDays"
          label={t('catalog.form.turnaround')}
          suffix={t('catalog.form.days')}
          validate={validateEstimatedDays}
        />
      )}
      {isExpress && (
        <NumberField
          control={control}
          name="turnaroundHours"
          label={t('catalog.form.turnaround')}
          suffix={t('catalog.form.hours')}
          validate={validateTurnaroundHours}
        />
      )}
      <SwitchField
        control={control}
        name="isExpress"
        label={t('catalog.form.express')}
        hint={t('catalog.form.expressHint')}
      />
    </Card>
  );
}
