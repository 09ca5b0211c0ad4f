import {getBusinessTime, type ActivityEntry} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, Row, Text, useMemberName} from '../../components';
import {useFormat, useTheme} from '../../context';
import {selectBranches} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {ACTIVITY_APPEARANCE} from './activityAppearance';
import {describeActivity} from './describeActivity';

interface ActivityRowProps {
  entry: ActivityEntry;
  showsBranch: boolean;
}

export function ActivityRow({entry, showsBranch}: ActivityRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const navigation = useNavigation();

  const branch = useAppSelector(selectBranches).find(
    ({id}) => id === entry.branchId,
  );

  const {orderId, memberId, uploaderId} = entry;
  const {title, detail} = describeActivity(entry, t, format);
  const authorName = useMemberName(memberId);
  const uploaderName = useMemberName(uploaderId);
  const byline = [
    getBusinessTime(entry.occurredAt, branch?.timeZone ?? format.timeZone),
    authorName,
    (showsBranch || entry.kind === 'staffMoved') && branch?.name,
  ];

  return (
    <ListRow
      {...ACTIVITY_APPEARANCE[entry.kind]}
      title={title}
      subtitle={detail}
      onPress={
        orderId
          ? () => navigation.navigate('OrderDetail', {orderId})
          : undefined
      }>
      {entry.note ? (
        <Text variant="caption">{t('activity.note', {note: entry.note})}</Text>
      ) : null}
      <Text
        variant="small"
        weight="semibold"
        numberOfLines={2}
        color="secondaryText"
        style={tw`pt-0.5`}>
        {byline.filter(Boolean).join(' · ')}
      </Text>
      {uploaderId !== memberId && (
        <Row style={tw`pt-1`}>
          <Badge
            tone="warning"
            icon="cloud-upload-outline"
            label={t('activity.uploadedBy', {name: uploaderName})}
          />
        </Row>
      )}
    </ListRow>
  );
}
