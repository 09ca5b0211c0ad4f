import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState} from '../../components';
import {selectActiveServices} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsOwner} from '../../store/session/selectors';

export function FirstOrderHint() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasServices = useAppSelector(
    state => selectActiveServices(state).length > 0,
  );
  const isOwner = useAppSelector(selectIsOwner);

  function getNextStep() {
    if (hasServices) {
      return {
        message: t('dashboard.hint.ready'),
        action: {
          label: t('dashboard.hint.takeOrder'),
          onPress: () => navigation.navigate('NewOrder'),
        },
      };
    }
    if (isOwner) {
      return {
        message: t('dashboard.hint.noServices'),
        action: {
          label: t('dashboard.hint.addServices'),
          onPress: () => navigation.navigate('ServiceList'),
        },
      };
    }
    return {message: t('dashboard.hint.askOwner')};
  }

  return (
    <Card padded={false}>
      <EmptyState
        icon="tshirt-crew-outline"
        title={t('dashboard.hint.title')}
        {...getNextStep()}
      />
    </Card>
  );
}
