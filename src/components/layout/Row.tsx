import {View, type ViewProps} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

/** Lays out its children horizontally, centred, with an 8 dp gap. */
export function Row({style, ...props}: ViewProps) {
  const {tw} = useTheme();
  return <View {...props} style={[tw`flex-row items-center gap-2`, style]} />;
}
