import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A 36 dp pill inside a 48 dp touch target. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const {tw} = useTheme();
  const color = selected ? 'onFill' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={onPress}
      style={tw`max-w-64 py-1.5`}>
      <View
        style={tw.style(
          'min-h-9 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={tw`shrink`}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Scrolls horizontally across its parent's 16 dp padding instead of wrapping. */
  scrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({scrollable = false, children}: ChipRowProps) {
  const {tw} = useTheme();
  if (!scrollable) {
    return (
      <View style={tw`-my-1.5 flex-row flex-wrap gap-x-2`}>{children}</View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 -my-1.5 grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}>
      {children}
    </ScrollView>
  );
}
