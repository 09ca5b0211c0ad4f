import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {TONE_ICONS} from './Banner';

type ToastTone = 'success' | 'danger' | 'neutral';
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS = {success: 2_500, neutral: 4_000, danger: 6_000};
/** Clears a footer or the tab bar. */
const BOTTOM_OFFSET = 88;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider ancestor.');
});

export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}: {children: ReactNode}) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; tone: ToastTone}>();

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({message, tone});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(undefined),
      DURATIONS_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            tw`absolute inset-x-4`,
            styles.overlay,
            {bottom: insets.bottom + BOTTOM_OFFSET},
          ]}>
          <KeyboardStickyView>
            <Animated.View
              key={toast.message}
              role="status"
              entering={FadeInDown.duration(180)}
              style={tw.style(
                'max-w-full flex-row items-center gap-2 self-center rounded-button px-4 py-3',
                toast.tone === 'danger' ? 'bg-dangerFill' : 'bg-text',
              )}>
              <Icon
                name={TONE_ICONS[toast.tone]}
                size={20}
                color={toast.tone === 'danger' ? 'onFill' : 'card'}
              />
              <Text
                variant="detail"
                weight="semibold"
                color={toast.tone === 'danger' ? 'onFill' : 'card'}
                style={tw`shrink`}>
                {toast.message}
              </Text>
            </Animated.View>
          </KeyboardStickyView>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});
