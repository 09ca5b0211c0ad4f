import type {ReactNode} from 'react';
import type {Option} from '../controls/option';
import type {IconName} from '../display/Icon';
import {ListRow} from '../lists/ListRow';
import {BottomSheet, type SheetProps} from './BottomSheet';

interface OptionSheetProps<Value extends string> extends SheetProps {
  title: string;
  options: (Option<Value> & {description?: string; icon?: IconName})[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  footer?: ReactNode;
}

/** A single choice, which closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function handleSelect(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps} padded={false}>
      {options.map(option => (
        <ListRow
          key={option.value}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => handleSelect(option.value)}
        />
      ))}
    </BottomSheet>
  );
}
