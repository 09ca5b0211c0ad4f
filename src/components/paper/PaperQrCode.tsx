import {create as createQrCode} from 'qrcode';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

/** An SVG path with a unit square for each dark module. */
function createModulePath(content: string) {
  const {data, size} = createQrCode(content).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return {path: squares.join(''), moduleCount: size};
}

// Not react-native-qrcode-svg, which adds a CSS parser to the bundle for its logo option.
export function PaperQrCode({content, size}: {content: string; size: number}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {path, moduleCount} = useMemo(
    () => createModulePath(content),
    [content],
  );
  return (
    <View accessible role="img" aria-label={t('receipt.paper.qrCode')}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
}
