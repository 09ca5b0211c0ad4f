import type {ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {ThemeProvider} from '../../context/ThemeContext';
import {themes} from '../../theme';

export interface PaperSheetProps {
  /** The view to capture as an image. */
  ref?: Ref<View>;
}

/** Paper is white in both themes, as it is when printed or shared. */
export function PaperSheet({
  ref,
  children,
}: PaperSheetProps & {children: ReactNode}) {
  const {tw} = themes.light;
  return (
    <View
      style={tw`w-full max-w-96 self-center overflow-hidden rounded-md border border-border`}>
      <View ref={ref} collapsable={false} style={tw`gap-3 bg-card px-4 py-5`}>
        <ThemeProvider scheme="light">{children}</ThemeProvider>
      </View>
    </View>
  );
}
