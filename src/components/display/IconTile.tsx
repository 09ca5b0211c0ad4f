import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Tone} from '../../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  round = false,
}: IconTileProps) {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        `items-center justify-center bg-${tone}Surface`,
        round ? 'rounded-full' : 'rounded-input',
        {width: size, height: size},
      )}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={`${tone}Text`} />
    </View>
  );
}
