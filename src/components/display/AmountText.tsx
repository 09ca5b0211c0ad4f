import {useState} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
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
  const [width, setWidth] = useState(0);
  const fittingSize = width > 0 ? width / estimateAdvance(children) : Infinity;
  const fontSize = Math.min(
    typography[variant].fontSize,
    Math.max(Math.floor(fittingSize), 1),
  );

  return (
    <View
      style={style}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        {...props}
        variant={variant}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.min(fittingSize / fontSize, MAX_FONT_SCALE)}
        style={{fontSize}}>
        {children}
      </Text>
    </View>
  );
}
