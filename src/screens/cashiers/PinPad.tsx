import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Keypad, Text, useAnnouncement, type KeypadKey} from '../../components';
import {useTheme} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {PIN_LENGTH} from '../../store/cashiers/pin';

interface PinPadProps {
  /** Resolves to the error to show under the dots, if any. The pad then clears. */
  onComplete: (pin: string) => Promise<string | undefined>;
  /** The prompt, shown above the dots. */
  children?: ReactNode;
}

export function PinPad({onComplete, children}: PinPadProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const getErrorMessage = useErrorMessage();
  // A ref, because two fast presses can arrive before the next render.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  function setDigits(value: string) {
    digits.current = value;
    setDigitCount(value.length);
  }

  async function handleKeyPress(key: KeypadKey) {
    if (digits.current.length === PIN_LENGTH) {
      return;
    }
    setErrorMessage(undefined);
    setDigits(
      key === 'backspace' ? digits.current.slice(0, -1) : digits.current + key,
    );
    if (digits.current.length === PIN_LENGTH) {
      setErrorMessage(await onComplete(digits.current).catch(getErrorMessage));
      setDigits('');
    }
  }

  return (
    <View style={tw`grow gap-2`}>
      <View style={tw`grow justify-center gap-2`}>
        {children}
        <View
          accessible
          role="img"
          aria-label={t('cashiers.digitsEntered', {
            entered: digitCount,
            total: PIN_LENGTH,
          })}
          style={tw`flex-row justify-center gap-4 py-2`}>
          {Array.from({length: PIN_LENGTH}, (_, index) => (
            <View
              key={index}
              style={tw.style(
                'h-4 w-4 rounded-full border-2',
                errorMessage ? 'border-dangerText' : 'border-primaryText',
                index < digitCount && 'bg-primaryText',
              )}
            />
          ))}
        </View>
        <View aria-live="assertive">
          <Text
            variant="label"
            color="dangerText"
            align="center"
            style={tw`min-h-5`}>
            {errorMessage}
          </Text>
        </View>
      </View>
      <Keypad extraKey={null} onKeyPress={handleKeyPress} />
    </View>
  );
}
