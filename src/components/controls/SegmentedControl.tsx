import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Text} from '../display/Text';
import type {Option} from './option';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const {tw} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[tw`flex-row rounded-input bg-input px-1`, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`min-h-12 min-w-12 shrink grow py-1`}>
            <View
              style={tw.style(
                'grow items-center justify-center rounded-[9px] border px-1.5',
                isSelected ? 'border-border bg-card' : 'border-transparent',
              )}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'primaryText' : 'secondaryText'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
