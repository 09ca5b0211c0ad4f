import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme';
import {Text} from './Text';

function getInitials(name: string) {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({name, size = 40, tone = 'primary'}: AvatarProps) {
  const {tw} = useTheme();
  return (
    <View
      aria-hidden
      style={tw.style(
        `items-center justify-center rounded-full bg-${tone}Surface`,
        {width: size, height: size},
      )}>
      <Text
        variant={size > 48 ? 'heading' : 'detail'}
        weight="bold"
        color={`${tone}Text`}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
