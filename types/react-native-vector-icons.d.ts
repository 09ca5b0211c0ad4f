// @rneui/base 5.0.0 imports these types from react-native-vector-icons, which is not installed.
declare module 'react-native-vector-icons/Icon' {
  import type {
    ColorValue,
    TextProps,
    TouchableHighlightProps,
  } from 'react-native';

  export interface IconProps extends TextProps {
    name: string;
    size?: number;
    color?: ColorValue;
  }
  export interface IconButtonProps
    extends IconProps, Omit<TouchableHighlightProps, keyof IconProps> {}
}
