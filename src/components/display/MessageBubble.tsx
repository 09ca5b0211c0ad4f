import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Text} from './Text';

/** A message as the customer's chat app shows it. */
export function MessageBubble({text}: {text: string}) {
  const {tw} = useTheme();
  return (
    <View style={tw`rounded-card rounded-br-sm bg-successSurface px-3.5 py-3`}>
      <Text variant="detail">{text}</Text>
    </View>
  );
}
