import {getDrawerDifference, type DrawerShift} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, Row} from '../../components';
import {useFormat, useTheme} from '../../context';
import {DifferenceBadge} from './DifferenceBadge';

export function ClosedShiftRow({
  shift: {opening, close, uncountedEntries},
}: {
  shift: DrawerShift;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  if (!close) {
    return null;
  }
  const closeTime =
    close.businessDate === opening.businessDate
      ? format.time(close.createdAt)
      : format.dateTime(close.createdAt);
  return (
    <ListRow
      title={format.relativeDate(opening.businessDate)}
      subtitle={`${format.time(opening.createdAt)} – ${closeTime} · ${format.rupiah(close.amount)}`}
      onPress={() =>
        navigation.navigate('DrawerShift', {openingId: opening.id})
      }>
      <Row style={tw`mt-1.5 flex-wrap gap-1.5`}>
        <DifferenceBadge difference={getDrawerDifference(close)} />
        {uncountedEntries.length > 0 && (
          <Badge
            icon="clock-alert-outline"
            label={t('drawer.lateCount', {count: uncountedEntries.length})}
          />
        )}
      </Row>
    </ListRow>
  );
}
