import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAdapters} from '../../context';

/** Opens the list that a pressed alert is about, also when the press started the app. */
export function useAlertNavigation() {
  const navigation = useNavigation();
  const {notifications} = useAdapters();
  useEffect(
    () =>
      notifications.onPress(({kind}) => {
        if (kind === 'unsent') {
          navigation.navigate('Sync');
        } else if (kind === 'due') {
          navigation.navigate(
            'Tabs',
            {screen: 'Orders', params: {filter: {attention: 'dueToday'}}},
            {pop: true},
          );
        }
      }),
    [navigation, notifications],
  );
}
