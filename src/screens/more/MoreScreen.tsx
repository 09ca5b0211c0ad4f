import {TabScreen} from '../../components';

export function MoreScreen() {
  return <TabScreen />;
}
