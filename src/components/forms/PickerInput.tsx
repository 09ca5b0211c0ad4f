import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {typography} from '../../theme';
import {Button} from '../controls/Button';
import type {Option} from '../controls/option';
import {BottomSheet} from '../sheets/BottomSheet';
import {FieldButton} from './FieldButton';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface PickerInputProps<
  Value extends string,
> extends FieldFrameProps {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function DropdownPicker<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: PickerInputProps<Value>) {
  const {tw, colors} = useTheme();
  const {fontFamily, fontSize} = typography.body;
  const textStyle = {
    fontFamily,
    fontSize,
    color: colors.text,
    backgroundColor: colors.input,
  };
  return (
    <FieldFrame {...frameProps}>
      <View style={tw`overflow-hidden rounded-input bg-input px-2`}>
        <Picker
          accessibilityLabel={frameProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          dropdownIconColor={colors.text}
          style={[tw`min-h-12.5 border-0`, textStyle]}>
          {options.map(option => (
            <Picker.Item key={option.value} {...option} style={textStyle} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

function WheelPicker<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: PickerInputProps<Value>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);
  return (
    <>
      <FieldButton
        {...frameProps}
        value={options.find(option => option.value === value)?.label ?? ''}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={frameProps.label}
        onClose={handleClose}
        footer={<Button title={t('common.done')} onPress={handleClose} />}>
        <Picker
          accessibilityLabel={frameProps.label}
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          itemStyle={{color: colors.text}}>
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </BottomSheet>
    </>
  );
}

/** The iOS picker is a tall wheel, so it opens in a sheet. */
export const PickerInput = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;
