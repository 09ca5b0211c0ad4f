import {Button as ElementsButton} from '@rneui/themed';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {useGuardedPress} from './useGuardedPress';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onFill'},
  secondary: {background: 'primarySurface', foreground: 'primaryText'},
  danger: {background: 'dangerFill', foreground: 'onFill'},
  dangerSecondary: {background: 'dangerSurface', foreground: 'dangerText'},
  link: {background: 'transparent', foreground: 'primaryText'},
  plain: {background: 'transparent', foreground: 'secondaryText'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

interface ButtonProps {
  title: string;
  /** A returned promise shows the spinner and blocks presses until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const {tw, colors} = useTheme();
  const {handlePress, isPending} = useGuardedPress(onPress);
  const isBusy = loading || isPending;
  const {background, foreground} = VARIANT_COLORS[variant];
  const contentColor = disabled ? 'secondaryText' : foreground;

  return (
    <ElementsButton
      aria-label={accessibilityLabel ?? title}
      aria-busy={isBusy}
      type={background === 'transparent' ? 'clear' : 'solid'}
      color={colors[background]}
      disabled={disabled}
      onPress={loading ? undefined : handlePress}
      containerStyle={style}
      style={({pressed}) => tw.style('grow', pressed && 'opacity-70')}
      buttonStyle={tw.style(
        'grow px-3.5 py-1.5',
        size === 'compact' ? 'min-h-12' : 'min-h-13',
      )}>
      <View
        style={tw.style(
          'shrink flex-row items-center gap-2',
          isBusy && 'opacity-0',
        )}>
        {icon && <Icon name={icon} size={20} color={contentColor} />}
        <Text
          variant={size === 'compact' ? 'detail' : 'body'}
          weight={variant === 'plain' ? 'semibold' : 'bold'}
          color={contentColor}
          align="center"
          style={tw`shrink`}>
          {title}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={20} color={contentColor} />
        )}
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[contentColor]}
          style={tw`absolute inset-0`}
        />
      )}
    </ElementsButton>
  );
}
