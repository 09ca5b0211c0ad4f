import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../components';
import {useAdapters} from '../../context';
import {selectAlertPermission} from '../../store/alerts/selectors';
import {requestAlertPermission} from '../../store/alerts/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export function AlertSettingRow() {
  const {t} = useTranslation();
  const {linkOpener, notifications} = useAdapters();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectAlertPermission);
  const isGranted = permission === 'granted';

  // Once the system's prompt is answered, only its settings change the permission.
  const handlePress = () =>
    permission === 'undetermined'
      ? dispatch(requestAlertPermission(notifications))
      : linkOpener.openAppSettings();

  return (
    <ListRow
      icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
      title={t('alerts.title')}
      subtitle={t(
        permission === 'denied' ? 'alerts.blocked' : 'alerts.purpose',
      )}
      trailing={
        <Badge
          tone={isGranted ? 'success' : 'neutral'}
          label={t(isGranted ? 'alerts.on' : 'alerts.off')}
        />
      }
      onPress={handlePress}
    />
  );
}
