import {TabScreen} from '../../components';

export function CustomerListScreen() {
  return <TabScreen />;
}
