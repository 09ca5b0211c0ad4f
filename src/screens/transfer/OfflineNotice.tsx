import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/sync/selectors';

export function OfflineNotice() {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner fullWidth icon="wifi-off" message={t('transfer.offline')} />
  );
}
