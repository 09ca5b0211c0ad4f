import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useFormat} from '../../context/FormatContext';
import type {DateLimits} from '../calendar/DatePicker';
import {DateSheet} from '../calendar/DateSheet';
import type {FieldBinding} from './field';
import {FieldButton} from './FieldButton';
import type {FieldFrameProps} from './FieldFrame';
import {PickerInput, type PickerInputProps} from './PickerInput';
import {SwitchRow, type SwitchRowProps} from './SwitchRow';

export function PickerField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values, string> &
  Omit<PickerInputProps<string>, 'value' | 'onChange'>) {
  const {field, fieldState} = useController({control, name});
  return (
    <PickerInput
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values, boolean> & Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const {field} = useController({control, name});
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

/** The form holds a business date, `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  minDate,
  maxDate,
  ...frameProps
}: FieldBinding<Values, string> &
  FieldFrameProps &
  DateLimits & {label: string}) {
  const format = useFormat();
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...frameProps}
        icon="calendar-outline"
        value={format.date(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        visible={isOpen}
        title={frameProps.label}
        value={field.value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
