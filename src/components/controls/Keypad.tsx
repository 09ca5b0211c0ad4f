import {getDecimalSeparator} from '@kilau/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {Touchable} from './Touchable';

/** A digit, `000`, `.` or `backspace`. */
export type KeypadKey = string;

const SHORT_SCREEN_HEIGHT = 700;

interface KeypadProps {
  /** The key to the left of 0. */
  extraKey: '.' | '000' | null;
  onKeyPress: (key: KeypadKey) => void;
}

export const Keypad = memo(function KeypadGrid({
  extraKey,
  onKeyPress,
}: KeypadProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {language} = useFormat();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const gap = isShortScreen ? 'gap-1' : 'gap-2';
  const rows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [extraKey, '0', 'backspace'],
  ];

  function renderKey(key: KeypadKey | null) {
    if (key === null) {
      return <View key="blank" style={tw`flex-1`} />;
    }
    return (
      <Touchable
        key={key}
        aria-label={
          key === 'backspace' ? t('cashier.line.backspace') : undefined
        }
        onPress={() => onKeyPress(key)}
        style={tw.style(
          'flex-1 items-center justify-center rounded-button bg-input',
          isShortScreen ? 'h-12' : 'h-13',
        )}>
        {key === 'backspace' ? (
          <Icon name="backspace-outline" />
        ) : (
          <Text variant="heading" weight="semibold">
            {key === '.' ? getDecimalSeparator(language) : key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={tw`${gap}`}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={tw`flex-row ${gap}`}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});
