import type {Order, TemplateStatus} from '@kilau/domain';
import {View} from 'react-native';
import {Text} from '../../components';
import {useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectMessageText} from '../../store/messages/selectors';

export function MessagePreview({
  order,
  status,
}: {
  order: Order;
  status: TemplateStatus;
}) {
  const {tw} = useTheme();
  const text = useAppSelector(state => selectMessageText(state, order, status));
  return (
    <View style={tw`rounded-card rounded-br-sm bg-successSurface px-3.5 py-3`}>
      <Text variant="detail">{text}</Text>
    </View>
  );
}
