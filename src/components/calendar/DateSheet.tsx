import {BottomSheet, type SheetProps} from '../sheets/BottomSheet';
import {DatePicker, type DateLimits} from './DatePicker';

interface DateSheetProps extends SheetProps, DateLimits {
  title: string;
  value: string;
  onChange: (date: string) => void;
}

export function DateSheet({
  value,
  onChange,
  minDate,
  maxDate,
  ...sheetProps
}: DateSheetProps) {
  function handleDatePress(date: string) {
    sheetProps.onClose();
    onChange(date);
  }

  return (
    <BottomSheet {...sheetProps}>
      <DatePicker
        selection={{from: value, to: value}}
        minDate={minDate}
        maxDate={maxDate}
        onDatePress={handleDatePress}
      />
    </BottomSheet>
  );
}
