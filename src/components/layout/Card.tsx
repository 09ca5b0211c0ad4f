import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Touchable, type TouchableProps} from '../controls/Touchable';

interface CardProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'accessibilityLabel'
> {
  /** Adds 16 dp of padding and 12 dp between children. */
  padded?: boolean;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  padded = true,
  selected,
  style,
  children,
  ...pressProps
}: CardProps) {
  const {tw} = useTheme();
  const cardStyle = [
    tw.style(
      'overflow-hidden rounded-card border',
      selected ? 'border-primary bg-primarySurface' : 'border-border bg-card',
      padded && 'gap-3 p-4',
    ),
    style,
  ];
  if (!pressProps.onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable {...pressProps} aria-selected={selected} style={cardStyle}>
      {children}
    </Touchable>
  );
}
