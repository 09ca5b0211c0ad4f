import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {tw} = useTheme();
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 bg-${tone}Surface`}>
      {icon && <Icon name={icon} size={14} color={`${tone}Text`} />}
      <Text
        variant="small"
        weight="bold"
        color={`${tone}Text`}
        numberOfLines={1}
        style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
