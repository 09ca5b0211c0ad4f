import {Switch} from '@rneui/themed';
import {Pressable, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Text} from '../display/Text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const {tw, colors} = useTheme();
  return (
    <View style={tw`min-h-12 flex-row items-center gap-3`}>
      {/* The label extends the switch's touch target, which is under 48 dp. */}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={tw`flex-1 justify-center self-stretch`}>
        <Text variant="subtitle">{label}</Text>
        {hint ? (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        hitSlop={12}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        thumbColor={colors.onFill}
        trackColor={{false: colors.neutralFill, true: colors.primary}}
      />
    </View>
  );
}
