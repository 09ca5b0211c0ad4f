import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {IconButton} from '../controls/IconButton';
import {Text} from '../display/Text';
import {SheetStackProvider, useSheetPresentation} from './SheetStack';

export interface SheetProps {
  visible: boolean;
  /** Called for the backdrop, the close button and Android's Back. */
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Called after the closing animation, when iOS can present a share sheet. */
  onClosed?: () => void;
  /** Adds a title row with a close button. */
  title?: string;
  subtitle?: string;
  /** The actions, which stay visible while the body scrolls. */
  footer?: ReactNode;
  /** `false` removes the body's padding and gaps, for `ListRow`s. */
  padded?: boolean;
  children?: ReactNode;
}

export function BottomSheet({
  visible,
  onClose,
  onClosed,
  title,
  subtitle,
  footer,
  padded = true,
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const {tw, scheme} = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A modal is a separate native window, and would cover the next screen, such
  // as one that a notification opens.
  const isFocused = useIsFocused();
  const {isPresented, handleWillShow, handleHide} = useSheetPresentation(
    visible && isFocused,
    () => {
      if (!visible) {
        onClosed?.();
      }
    },
  );

  // The last content stays on the screen while the sheet closes, although the
  // caller has usually cleared the state that produced it.
  const content = useRef<ReactNode>(null);
  if (visible) {
    content.current = (
      <>
        <View style={tw`my-2.5 h-1 w-10 self-center rounded-full bg-border`} />
        {title ? (
          <View style={tw`-mt-1 flex-row items-center pl-4 pr-1`}>
            <View style={tw`flex-1`}>
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="secondaryText" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        ) : null}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={tw`grow-0`}
          contentContainerStyle={padded && tw`gap-3 px-4 pb-1 pt-2`}>
          {children}
        </ScrollView>
        {footer ? <View style={tw`gap-2 px-4 pt-3`}>{footer}</View> : null}
      </>
    );
  }

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  // react-native-animatable replaces a duration of 0 with its default.
  const duration = isMotionReduced ? 1 : 200;

  return (
    <Modal
      isVisible={isPresented}
      statusBarTranslucent
      useNativeDriver
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      backdropOpacity={scheme === 'dark' ? 0.75 : 0.55}
      customBackdrop={
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={tw`flex-1 bg-backdrop`}
        />
      }
      onBackButtonPress={onClose}
      onModalWillShow={handleWillShow}
      onModalHide={handleHide}
      style={tw`m-0`}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + 12}]}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            tw`w-full max-w-readable shrink self-center rounded-t-sheet bg-card`,
            {paddingBottom: insets.bottom + 12},
            !visible && styles.closing,
          ]}>
          <SheetStackProvider>{content.current}</SheetStackProvider>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  closing: {pointerEvents: 'none'},
});
