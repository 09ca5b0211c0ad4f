import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme';
import {Touchable} from '../controls/Touchable';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  /** Draws a square strip for use under a header. */
  fullWidth?: boolean;
}

export function Banner({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  fullWidth = false,
}: BannerProps) {
  const {tw} = useTheme();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={tw.style(`bg-${tone}Surface`, !fullWidth && 'rounded-input')}>
      <View
        style={tw.style(
          'w-full max-w-readable flex-row items-center gap-2 self-center',
          fullWidth ? 'px-4' : 'px-3',
        )}>
        <Icon name={icon} size={18} color={`${tone}Text`} />
        <Text
          variant="label"
          color={`${tone}Text`}
          style={tw.style('flex-1', fullWidth ? 'py-2' : 'py-3')}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={tw`min-h-12 min-w-12 items-end justify-center`}>
            <Text
              variant="label"
              weight="bold"
              color={`${tone}Text`}
              style={tw`underline`}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
