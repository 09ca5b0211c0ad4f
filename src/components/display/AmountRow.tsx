import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme';
import {Text} from './Text';

/** Past this many characters, an item's label gets a line of its own. */
const MAX_INLINE_LENGTH = 40;

interface AmountRowProps {
  label: string;
  value: string;
  /** A second line under the label, such as "3.5 kg × Rp8,000". */
  detail?: string;
  variant?: 'summary' | 'item' | 'total';
  valueColor?: ColorName;
}

export function AmountRow({
  label,
  value,
  detail,
  variant = 'summary',
  valueColor,
}: AmountRowProps) {
  const {tw} = useTheme();
  const textVariant = variant === 'total' ? 'title' : 'detail';
  const isStacked =
    variant === 'item' && label.length + value.length > MAX_INLINE_LENGTH;
  const labelText = (
    <Text
      variant={textVariant}
      weight={variant === 'item' ? 'semibold' : undefined}
      color={variant === 'summary' ? 'secondaryText' : 'text'}>
      {label}
    </Text>
  );

  return (
    <View>
      {isStacked && labelText}
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <View style={tw`flex-1`}>
          {!isStacked && labelText}
          {detail ? (
            <Text variant="small" color="secondaryText">
              {detail}
            </Text>
          ) : null}
        </View>
        <Text
          variant={textVariant}
          weight={variant === 'total' ? 'bold' : 'semibold'}
          color={valueColor}
          align="right"
          style={tw`max-w-2/3`}>
          {value}
        </Text>
      </View>
    </View>
  );
}
