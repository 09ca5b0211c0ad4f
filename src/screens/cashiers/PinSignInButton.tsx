import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {selectIsSharedPhone} from '../../store/cashiers/selectors';
import {useAppSelector} from '../../store/hooks';

/** The way back from Sign in for the cashiers whose sessions the phone keeps. */
export function PinSignInButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    useAppSelector(selectIsSharedPhone) && (
      <Button
        variant="secondary"
        icon="dialpad"
        title={t('cashiers.signInWithPin')}
        onPress={() => navigation.navigate('SwitchCashier')}
      />
    )
  );
}
