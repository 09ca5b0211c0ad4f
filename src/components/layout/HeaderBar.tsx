import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';

interface HeaderBarProps {
  /** A second row, such as a search field, chips or a progress bar. */
  content?: ReactNode;
  wide?: boolean;
  children: ReactNode;
}

/** The surface under the status bar that every header is drawn on. */
export function HeaderBar({content, wide = false, children}: HeaderBarProps) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={tw.style('border-b border-border bg-card', {
        paddingTop: insets.top,
      })}>
      <View
        style={tw.style(
          'w-full self-center',
          wide ? 'max-w-wide' : 'max-w-readable',
        )}>
        <View style={tw`min-h-15 flex-row items-center px-1`}>{children}</View>
        {content ? <View style={tw`gap-3 px-4 pb-3`}>{content}</View> : null}
      </View>
    </View>
  );
}
