import {validateLabel} from '@kilau/domain';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, TextField} from '../../components';
import type {FieldBinding} from '../../components/forms/field';
import {useAppSelector} from '../../store/hooks';
import {selectRecentRacks} from '../../store/racks/selectors';

export function RackField<Values extends FieldValues>(
  binding: FieldBinding<Values, string>,
) {
  const {t} = useTranslation();
  const racks = useAppSelector(selectRecentRacks);
  const {field} = useController(binding);
  return (
    <>
      <TextField
        {...binding}
        label={t('orders.rack')}
        placeholder={t('orders.rackPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        validate={validateLabel}
      />
      {racks.length > 0 && (
        <ChipRow scrollable>
          {racks.map(rack => (
            <Chip
              key={rack}
              label={rack}
              selected={rack === field.value}
              onPress={() => field.onChange(rack)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
