import {useNavigation} from '@react-navigation/native';
import type {OrderFilter} from '../../store/orders/orderFilter';

export function useOpenOrderList() {
  const navigation = useNavigation();
  return (filter: OrderFilter) =>
    navigation.navigate('Tabs', {screen: 'Orders', params: {filter}});
}
