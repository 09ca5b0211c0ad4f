import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {ErrorBoundary} from '../feedback/ErrorBoundary';
import {useRefreshControl} from '../lists/useRefreshControl';

/** Leaves room under a focused field for its error message. */
const FOCUSED_FIELD_MARGIN = 48;

export interface ScreenLayoutProps {
  header: ReactNode;
  /** The primary actions, which stay above the keyboard. */
  footer?: ReactNode;
  /** `false` gives an unpadded body that fills the screen, for a `List`. */
  scrollable?: boolean;
  /** Enables pull to refresh. The indicator shows until the result settles. */
  onRefresh?: () => unknown;
  surface?: 'background' | 'card';
  /** Raises the maximum content width on tablets, for grids. */
  wide?: boolean;
  children?: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  scrollable = true,
  onRefresh,
  surface = 'background',
  wide = false,
  children,
}: ScreenLayoutProps) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const column = `w-full self-center ${wide ? 'max-w-wide' : 'max-w-readable'}`;
  const body = <ErrorBoundary inline>{children}</ErrorBoundary>;

  return (
    <View
      style={tw.style(`flex-1 bg-${surface}`, {
        paddingLeft: insets.left,
        paddingRight: insets.right,
      })}>
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={tw`flex-1`}
          contentContainerStyle={tw`grow`}>
          <View
            style={tw.style(column, 'grow gap-3 p-4', {
              marginBottom: bodyInset,
            })}>
            {body}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={tw`flex-1`}>
          <View style={tw.style(column, 'flex-1', {marginBottom: bodyInset})}>
            {body}
          </View>
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{opened: bottomInset}}>
          <View
            style={tw.style('border-t border-border bg-card', {
              paddingBottom: bottomInset,
            })}>
            <View
              onLayout={event =>
                setMeasuredFooterHeight(event.nativeEvent.layout.height)
              }
              style={tw.style(column, 'gap-2 px-4 py-3')}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
