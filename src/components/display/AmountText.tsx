import {useState} from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {typography} from '../../theme';
import {MAX_FONT_SCALE, Text, type TextProps} from './Text';

// Upper bounds of the heaviest font's advances, as fractions of the font size.
const CHARACTER_ADVANCE = 0.72;
const SEPARATOR_ADVANCE = 0.4;

function estimateAdvance(text: string) {
  const characterCount = text.replace(/[.,]/g, '').length;
  return (
    characterCount * CHARACTER_ADVANCE +
    (text.length - characterCount) * SEPARATOR_ADVANCE
  );
}

interface AmountTextProps extends Pick<
  TextProps,
  'variant' | 'color' | 'weight' | 'align'
> {
  children: string;
  style?: StyleProp<ViewStyle>;
}

/** One line that shrinks to its container's width. In a row, give it `flex-1`. */
export function AmountText({
  variant = 'display',
  children,
  style,
  ...props
}: AmountTextProps) {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const widthPerPoint =
    estimateAdvance(children) * Math.min(fontScale, MAX_FONT_SCALE);
  const fontSize = Math.min(
    typography[variant].fontSize,
    width > 0 ? Math.floor(width / widthPerPoint) : Infinity,
  );

  return (
    <View
      style={style}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text {...props} variant={variant} numberOfLines={1} style={{fontSize}}>
        {children}
      </Text>
    </View>
  );
}
