import {validateNote, validatePieceCount} from '@kilau/domain';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {Chip, ChipRow} from '../controls/Chip';
import {DateField, PickerField} from '../forms/ChoiceFields';
import {FieldFrame} from '../forms/FieldFrame';
import {NumberField} from '../forms/NumericFields';
import {TextField} from '../forms/TextField';
import type {IntakeValues} from './intakeValues';

const HALF_HOUR_TIMES = Array.from(
  {length: 48},
  (_, index) =>
    `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`,
);

/** Shown only for an order that has a due time. */
function DueTimeField() {
  const {t} = useTranslation();
  const {control} = useFormContext<IntakeValues>();
  const dueTime = useWatch({control, name: 'dueTime'});
  if (dueTime === '') {
    return null;
  }
  const times = [...new Set([...HALF_HOUR_TIMES, dueTime])].sort();
  return (
    <PickerField
      control={control}
      name="dueTime"
      label={t('cashier.intake.dueTime')}
      options={times.map(time => ({value: time, label: time}))}
    />
  );
}

/** Shown only in a shop that offers fragrances. */
function FragranceField() {
  const {t} = useTranslation();
  const {control} = useFormContext<IntakeValues>();
  const {field} = useController({control, name: 'fragrance'});
  const {fragrances} = useAppSelector(selectBusiness);
  // The order keeps its fragrance after the owner removes it from the list.
  const options = [...new Set([...fragrances, field.value])].filter(Boolean);
  if (options.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t('cashier.intake.fragrance')}>
      <ChipRow>
        {options.map(fragrance => (
          <Chip
            key={fragrance}
            label={fragrance}
            selected={fragrance === field.value}
            onPress={() =>
              field.onChange(fragrance === field.value ? '' : fragrance)
            }
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

/** Needs a `FormProvider` whose values include `IntakeValues`. */
export function IntakeFields({minDueDate}: {minDueDate: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {control} = useFormContext<IntakeValues>();
  return (
    <>
      <View style={tw`flex-row gap-2`}>
        <DateField
          control={control}
          name="dueDate"
          label={t('cashier.intake.dueDate')}
          minDate={minDueDate}
          style={tw`flex-2`}
        />
        <NumberField
          optional
          control={control}
          name="pieceCount"
          label={t('cashier.intake.pieceCount')}
          validate={validatePieceCount}
          style={tw`flex-1`}
        />
      </View>
      <DueTimeField />
      <FragranceField />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('cashier.intake.notePlaceholder')}
        validate={validateNote}
        multiline
      />
    </>
  );
}
