import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {useTheme} from '../../context';

const CORNER_STYLES = [
  'left-0 top-0 rounded-tl-sheet border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-sheet border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-sheet border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-sheet border-b-4 border-r-4',
];

/** The frame and the hint above the camera's image. */
export function Viewfinder({isSearching}: {isSearching: boolean}) {
  const {t} = useTranslation();
  const {tw, colors} = useTheme();
  return (
    <View
      style={[
        tw`absolute inset-0 items-center justify-center gap-8 p-6`,
        styles.overlay,
      ]}>
      <View style={tw`h-56 w-56 items-center justify-center`}>
        {CORNER_STYLES.map(corner => (
          <View
            key={corner}
            style={tw`absolute h-12 w-12 border-onFill ${corner}`}
          />
        ))}
        {isSearching && (
          <ActivityIndicator aria-hidden size="large" color={colors.onFill} />
        )}
      </View>
      <View
        aria-live="polite"
        style={tw`max-w-72 rounded-button bg-backdrop px-4 py-3`}>
        <Text variant="detail" weight="semibold" color="onFill" align="center">
          {isSearching ? t('scanner.searching') : t('scanner.hint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});
