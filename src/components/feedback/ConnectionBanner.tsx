import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/sync/selectors';
import {Banner} from './Banner';

/** For a screen whose changes go straight to the server, not to the outbox. */
export function ConnectionBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      fullWidth
      icon="wifi-off"
      message={message ?? t('common.needsConnection')}
    />
  );
}
