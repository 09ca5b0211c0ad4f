import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {Text} from '../display/Text';

/** Drawn as a line, because iOS does not dash a border on one side only. */
export function PaperRule() {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width="100%" height={1}>
      <Line
        x1={0}
        x2="100%"
        y1={0.5}
        y2={0.5}
        stroke={colors.secondaryText}
        strokeOpacity={0.4}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}

export function PaperMark({mark}: {mark: string | undefined}) {
  const {tw} = useTheme();
  return mark ? (
    <View
      style={tw`self-center rounded-md border-2 border-dangerText px-3 py-0.5`}>
      <Text
        variant="title"
        weight="extrabold"
        color="dangerText"
        style={tw`tracking-[2px]`}>
        {mark}
      </Text>
    </View>
  ) : null;
}
