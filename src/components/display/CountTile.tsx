import {View} from 'react-native';
import {useFormat, useTheme} from '../../context';
import type {Tone} from '../../theme';
import {Text} from './Text';

interface CountTileProps {
  label: string;
  count: number;
  /** Applies while `count` is above zero. */
  tone: Tone;
}

export function CountTile({label, count, tone}: CountTileProps) {
  const {tw} = useTheme();
  const formattedCount = useFormat().number(count);
  const shownTone = count > 0 ? tone : 'neutral';
  return (
    <View
      accessible
      aria-label={`${label}: ${formattedCount}`}
      role="group"
      style={tw`flex-1 items-center rounded-input px-1 py-2.5 bg-${shownTone}Surface`}>
      <Text variant="title" color={`${shownTone}Text`}>
        {formattedCount}
      </Text>
      <Text variant="small" color={`${shownTone}Text`} align="center">
        {label}
      </Text>
    </View>
  );
}
