import {TabScreen} from '../../components';

export function OrderListScreen() {
  return <TabScreen />;
}
