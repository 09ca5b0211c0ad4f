import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {ColorName, Tone} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Touchable} from './Touchable';
import {useGuardedPress} from './useGuardedPress';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** Draws a tinted surface with the height of a `Button`. */
  tone?: Tone;
  /** With `tone`, draws a circle. */
  round?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  tone,
  round = false,
  disabled = false,
}: IconButtonProps) {
  const {tw, colors} = useTheme();
  const {handlePress, isPending} = useGuardedPress(onPress);
  const iconColor: ColorName = tone ? `${tone}Text` : color;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={tw.style(
        'items-center justify-center',
        tone && !round ? 'h-13 w-13 rounded-button' : 'h-12 w-12 rounded-full',
        tone && `bg-${tone}Surface`,
        disabled && 'opacity-40',
      )}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={24} color={iconColor} />
      )}
    </Touchable>
  );
}
