import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and press feedback. */
export function Touchable({style, ...props}: TouchableProps) {
  const {tw} = useTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [style, pressed && tw`opacity-60`]}
    />
  );
}
