import {
  findStatusEvent,
  getBusinessDate,
  PROGRESS_STATUSES,
  type Order,
  type ProgressStatus,
  type StatusEvent,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, DueCaption, Icon, Text, useMemberName} from '../../../components';
import {useFormat, useTheme} from '../../../context';

function EventCaption({event}: {event: StatusEvent}) {
  const format = useFormat();
  const [firstName] = useMemberName(event.changedBy).trim().split(' ');
  const date = getBusinessDate(event.changedAt, format.timeZone);
  const time = format.time(event.changedAt);
  return (
    <>
      <Text variant="small" color="secondaryText" align="center">
        {date === format.today
          ? time
          : `${format.datePattern(date, 'D MMM')} ${time}`}
      </Text>
      <Text
        variant="small"
        color="secondaryText"
        align="center"
        numberOfLines={1}>
        {firstName}
      </Text>
    </>
  );
}

/** The index of the furthest status that the order has reached, even if it is now void. */
function getProgressIndex(order: Order): number {
  return Math.max(
    ...PROGRESS_STATUSES.map((status, index) =>
      findStatusEvent(order, status) ? index : 0,
    ),
  );
}

function TimelineStep({order, status}: {order: Order; status: ProgressStatus}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const index = PROGRESS_STATUSES.indexOf(status);
  const progressIndex = getProgressIndex(order);
  const isReached = index <= progressIndex;
  const isVoid = order.status === 'void';
  const event = findStatusEvent(order, status);
  const fill = isVoid ? 'neutralFill' : 'primary';
  const getLineStyle = (isFilled: boolean) =>
    tw`h-0.5 flex-1 bg-${isFilled ? fill : 'border'}`;

  return (
    <View accessible style={tw`flex-1`}>
      <View style={tw`mb-1.5 flex-row items-center`}>
        <View style={index === 0 ? tw`flex-1` : getLineStyle(isReached)} />
        <View
          style={tw.style(
            'h-7 w-7 items-center justify-center rounded-full',
            isReached ? `bg-${fill}` : 'border-2 border-border',
          )}>
          {isReached && <Icon name="check" size={16} color="onFill" />}
        </View>
        <View
          style={
            status === 'delivered'
              ? tw`flex-1`
              : getLineStyle(index < progressIndex)
          }
        />
      </View>
      <Text
        variant="small"
        align="center"
        weight={isReached ? 'bold' : 'regular'}
        color={isReached ? 'text' : 'secondaryText'}>
        {t(`common.status.${status}`)}
      </Text>
      {event && <EventCaption event={event} />}
      {isReached && !event && (
        <Text variant="small" color="secondaryText" align="center">
          {t('orders.detail.skipped')}
        </Text>
      )}
      {status === 'done' && !isReached && !isVoid && (
        <DueCaption order={order} />
      )}
    </View>
  );
}

export function StatusTimeline({order}: {order: Order}) {
  const {tw} = useTheme();
  return (
    <Card padded={false} style={tw`flex-row px-1.5 pb-3 pt-3.5`}>
      {PROGRESS_STATUSES.map(status => (
        <TimelineStep key={status} order={order} status={status} />
      ))}
    </Card>
  );
}
