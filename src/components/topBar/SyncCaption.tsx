import {getBusinessDate} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import {selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectLastSyncedAt} from '../../store/sync/selectors';
import {Text} from '../display/Text';

const SEPARATOR = '\u00a0· ';

export function SyncCaption() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const businessName = useAppSelector(state => selectBusiness(state).name);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);

  function getSyncText() {
    if (lastSyncedAt === null) {
      return t('navigation.notSynced');
    }
    const isToday =
      getBusinessDate(lastSyncedAt, format.timeZone) === format.today;
    return t('navigation.lastSynced', {
      time: isToday ? format.time(lastSyncedAt) : format.dateTime(lastSyncedAt),
    });
  }

  // A long business name is truncated before the time is.
  return (
    <View style={tw`flex-row`}>
      <Text
        variant="small"
        color="secondaryText"
        numberOfLines={1}
        style={tw`shrink`}>
        {businessName}
      </Text>
      <Text
        variant="small"
        color="secondaryText"
        numberOfLines={1}
        style={tw`max-w-full shrink-0`}>
        {SEPARATOR + getSyncText()}
      </Text>
    </View>
  );
}
