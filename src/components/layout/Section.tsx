import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Text} from '../display/Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({title, action, children}: SectionProps) {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-2 pt-1.5`}>
      <View style={tw`flex-row items-center justify-between gap-3 px-0.5`}>
        <Text role="heading" weight="bold" style={tw`shrink`}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
