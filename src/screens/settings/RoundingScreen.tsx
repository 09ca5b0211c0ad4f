import {
  parseRupiah,
  ROUNDING_MODES,
  validateRoundingMultiple,
} from '@kilau/domain';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Chip,
  ChipRow,
  MoneyField,
  PickerField,
  ServerFormScreen,
  useServerForm,
} from '../../components';
import {useFormat} from '../../context';
import {selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {RoundingExample} from './RoundingExample';
import {useUpdateSettings} from './useUpdateSettings';

const COMMON_MULTIPLES = [100, 500, 1_000];

export function RoundingScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const updateSettings = useUpdateSettings();
  const business = useAppSelector(selectBusiness);

  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      mode: business.roundingMode,
      multiple: format.number(business.roundingMultiple),
    },
  });
  const [mode, multipleText] = useWatch({
    control: form.control,
    name: ['mode', 'multiple'],
  });
  const typedMultiple = parseRupiah(multipleText);
  const multiple =
    typedMultiple === null || validateRoundingMultiple(typedMultiple)
      ? business.roundingMultiple
      : typedMultiple;
  const serverForm = useServerForm(form, () =>
    updateSettings({roundingMode: mode, roundingMultiple: multiple}),
  );

  function handleMultiplePress(amount: number) {
    form.setValue('multiple', format.number(amount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <ServerFormScreen
      title={t('settings.rounding.title')}
      serverForm={serverForm}>
      <Card>
        <PickerField
          control={form.control}
          name="mode"
          label={t('settings.rounding.mode')}
          options={ROUNDING_MODES.map(value => ({
            value,
            label: t(`settings.rounding.modes.${value}`),
          }))}
        />
        {mode !== 'off' && (
          <>
            <MoneyField
              control={form.control}
              name="multiple"
              label={t('settings.rounding.multiple')}
              validate={validateRoundingMultiple}
            />
            <ChipRow>
              {COMMON_MULTIPLES.map(amount => (
                <Chip
                  key={amount}
                  label={format.rupiah(amount)}
                  selected={amount === typedMultiple}
                  onPress={() => handleMultiplePress(amount)}
                />
              ))}
            </ChipRow>
          </>
        )}
      </Card>
      <RoundingExample rounding={{mode, multiple}} />
    </ServerFormScreen>
  );
}
