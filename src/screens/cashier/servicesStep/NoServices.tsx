import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import {useAppSelector} from '../../../store/hooks';
import {selectIsOwner} from '../../../store/session/selectors';

export function NoServices() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  return (
    <EmptyState
      icon="tag-outline"
      title={t('cashier.services.emptyTitle')}
      message={
        isOwner
          ? t('cashier.services.emptyOwner')
          : t('cashier.services.emptyEmployee')
      }
      action={
        isOwner
          ? {
              label: t('cashier.services.add'),
              onPress: () => navigation.navigate('ServiceList'),
            }
          : undefined
      }
    />
  );
}
