import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
}

export function ProgressBar({value, label}: ProgressBarProps) {
  const {tw} = useTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-1.5 overflow-hidden rounded-full bg-input`}>
      <View
        style={tw.style('h-full rounded-full bg-primary', {
          width: `${percent}%`,
        })}
      />
    </View>
  );
}
