import {getBusinessDate, getDrawerShifts, type Timestamp} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useFormat} from '../../context';
import {selectDrawerEvents} from '../../store/cash/selectors';
import {useAppSelector} from '../../store/hooks';

export function DrawerRow() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const events = useAppSelector(selectDrawerEvents);
  // Whether a shift is open does not depend on its cash entries.
  const [shift] = useMemo(() => getDrawerShifts(events, []), [events]);

  const isToday = (timestamp: Timestamp) =>
    getBusinessDate(timestamp, format.timeZone) === format.today;
  const formatMoment = (timestamp: Timestamp) =>
    isToday(timestamp) ? format.time(timestamp) : format.dateTime(timestamp);

  function getSubtitle() {
    if (shift && !shift.close) {
      return t('dashboard.drawer.open', {
        time: formatMoment(shift.opening.createdAt),
      });
    }
    return shift?.close && isToday(shift.close.createdAt)
      ? t('dashboard.drawer.closed', {time: format.time(shift.close.createdAt)})
      : t('dashboard.drawer.notOpened');
  }

  return (
    <ListRow
      icon="cash-register"
      title={t('dashboard.drawer.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Drawer')}
    />
  );
}
