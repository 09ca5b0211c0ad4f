import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectQuarantinedRecords} from '../../store/outbox/selectors';
import {
  selectIsClockWrong,
  selectIsOnline,
  selectSyncErrorCode,
} from '../../store/sync/selectors';
import {Banner} from '../feedback/Banner';

export function StatusBanners() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isClockWrong = useAppSelector(selectIsClockWrong);
  const hasStorageFault = useAppSelector(
    state => selectSyncErrorCode(state) === 'storage_failed',
  );
  const unreadableCount = useAppSelector(
    state => selectQuarantinedRecords(state).length,
  );

  return (
    <>
      {!isOnline && (
        <Banner
          fullWidth
          icon="wifi-off"
          message={t('navigation.banner.offline')}
        />
      )}
      {isClockWrong && (
        <Banner
          fullWidth
          icon="clock-alert-outline"
          message={t('navigation.banner.clockWrong')}
        />
      )}
      {hasStorageFault && (
        <Banner
          fullWidth
          tone="danger"
          message={t('navigation.banner.storageFull')}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          fullWidth
          tone="danger"
          message={t('navigation.banner.unreadable', {count: unreadableCount})}
          action={{
            label: t('navigation.banner.details'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      )}
    </>
  );
}
