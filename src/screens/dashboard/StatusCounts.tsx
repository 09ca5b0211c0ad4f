import {PROGRESS_STATUSES, type Dashboard} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, IconTile, STATUS_APPEARANCE, Text} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useOpenOrderList} from './useOpenOrderList';

export function StatusCounts({dashboard}: {dashboard: Dashboard}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const openOrderList = useOpenOrderList();
  return (
    <View style={tw`flex-row gap-2`}>
      {PROGRESS_STATUSES.map(status => {
        const isDelivered = status === 'delivered';
        const label = t(`common.status.${status}`);
        const count = format.number(
          isDelivered
            ? dashboard.deliveredTodayCount
            : dashboard[`${status}Count`],
        );
        return (
          <Card
            key={status}
            padded={false}
            accessibilityLabel={`${label}: ${count}`}
            onPress={() =>
              openOrderList(
                isDelivered ? {attention: 'deliveredToday'} : {status},
              )
            }
            style={tw`flex-1 items-center py-3`}>
            <IconTile {...STATUS_APPEARANCE[status]} />
            <Text variant="heading" numberOfLines={1} style={tw`pt-1.5`}>
              {count}
            </Text>
            <Text variant="small" color="secondaryText" align="center">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
