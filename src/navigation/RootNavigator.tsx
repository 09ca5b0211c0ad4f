import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../context';
import {
  deactivatedRoutes,
  firstSyncRoutes,
  onboardingRoutes,
  signedOutRoutes,
} from '../screens/auth/routes';
import {useAppSelector} from '../store/hooks';
import {
  selectIsOwner,
  selectSessionStatus,
  selectUser,
} from '../store/session/selectors';
import {memberRoutes} from './memberRoutes';
import {navigationRef} from './navigationRef';
import type {StackParamList} from './types';

const Stack = createNativeStackNavigator<StackParamList>();

const ROUTES_BY_SESSION_STATUS = {
  signedOut: signedOutRoutes,
  noBusiness: onboardingRoutes,
  deactivated: deactivatedRoutes,
  preparing: firstSyncRoutes,
  member: memberRoutes,
};

export function RootNavigator() {
  const {tw, navigationTheme} = useTheme();
  const isMotionReduced = useReducedMotion();
  const status = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(state => selectUser(state)?.id);
  const isOwner = useAppSelector(selectIsOwner);

  if (status === 'loading') {
    return <View style={tw`flex-1 bg-card`} />;
  }

  const routes = ROUTES_BY_SESSION_STATUS[status].filter(
    route => isOwner || !route.ownerOnly,
  );

  // The key unmounts every screen in the render that ends its session, before
  // it can select a business that is no longer in the store.
  return (
    <NavigationContainer
      key={`${status}/${userId}`}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {routes.map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            // StackRoute has already matched each component to its name.
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
