import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

export interface FieldFrameProps {
  label?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control and the error or hint under it. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & {children: ReactNode}) {
  const {tw} = useTheme();
  return (
    <View style={[tw`gap-1.5`, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={tw`flex-row gap-1`}>
          <View style={tw`pt-px`}>
            <Icon name="alert-circle-outline" size={16} color="dangerText" />
          </View>
          <Text variant="caption" color="dangerText" style={tw`flex-1`}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
