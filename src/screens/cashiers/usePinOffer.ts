import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {selectShouldOfferPin} from '../../store/cashiers/selectors';
import {cashierAdditionEnded} from '../../store/cashiers/slice';
import {useAppStore} from '../../store/hooks';

/** Takes a cashier who has just been added to the screen that sets their PIN. */
export function usePinOffer() {
  const navigation = useNavigation();
  const store = useAppStore();
  useEffect(() => {
    if (selectShouldOfferPin(store.getState())) {
      navigation.navigate('SetPin');
    }
    store.dispatch(cashierAdditionEnded());
  }, [navigation, store]);
}
