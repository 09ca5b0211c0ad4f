import {TabScreen} from '../../components';

export function DashboardScreen() {
  return <TabScreen />;
}
