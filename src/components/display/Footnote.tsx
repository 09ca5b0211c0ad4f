import {useTheme} from '../../context/ThemeContext';
import {Text} from './Text';

/** An explanation above or under a card. */
export function Footnote({children}: {children: string}) {
  const {tw} = useTheme();
  return (
    <Text variant="caption" color="secondaryText" style={tw`px-1`}>
      {children}
    </Text>
  );
}
