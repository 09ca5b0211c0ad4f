import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {typography} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {MAX_FONT_SCALE, Text} from '../display/Text';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface InputProps
  extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** `IconButton`s at the end of the field. */
  trailing?: ReactNode;
  /** Uses the heading size, for a screen's main amount. */
  large?: boolean;
  /** `card` draws a white field, for use directly on the screen's background. */
  surface?: 'input' | 'card';
}

/** A text input that is not bound to a form. */
export function Input({
  label,
  hint,
  error,
  style,
  icon,
  prefix,
  suffix,
  trailing,
  large = false,
  surface = 'input',
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const {tw, colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const textVariant = large ? 'heading' : 'body';
  const {fontFamily, fontSize} = typography[textVariant];

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={tw.style(
          `flex-row items-center rounded-input border-2 border-transparent pl-3 bg-${surface}`,
          !trailing && 'pr-3',
          surface === 'card' && 'border-border',
          isFocused && 'border-primary bg-card',
          Boolean(error) && 'border-dangerText bg-card',
        )}>
        {icon && (
          <View style={tw`pr-2.5`}>
            <Icon name={icon} color="secondaryText" />
          </View>
        )}
        {prefix ? (
          <Text variant={textVariant} color="secondaryText" style={tw`pr-1`}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primaryText}
          keyboardAppearance={scheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {color: colors.text, fontFamily, fontSize},
            large && tw`min-h-13`,
            inputProps.multiline && tw`min-h-22 py-3`,
          ]}
        />
        {suffix ? (
          <Text color="secondaryText" style={tw`pl-1`}>
            {suffix}
          </Text>
        ) : null}
        {trailing ? <View style={tw`-my-0.5 flex-row`}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The container's border is the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
