import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useAlertNavigation} from '../screens/alerts/useAlertNavigation';
import {usePinOffer} from '../screens/cashiers/usePinOffer';
import {CustomerListScreen} from '../screens/customers/CustomerListScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {OrderListScreen} from '../screens/orders/OrderListScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  useAlertNavigation();
  usePinOffer();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Orders" component={OrderListScreen} />
      <Tab.Screen name="Customers" component={CustomerListScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
