import {countDaysBetween, isOverdue, type Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../store/hooks';
import {selectDayContext} from '../../store/time/selectors';
import {Text} from '../display/Text';

const WEEK_DAY_COUNT = 7;

/** `Due today`, `Due 14:00`, `Due Wed`, `Due 20 Jan` or `2 days late`. */
export function DueCaption({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const isLate = useAppSelector(state =>
    isOverdue(order, selectDayContext(state)),
  );
  const dayCount = countDaysBetween(format.today, order.dueDate);

  function getLabel() {
    if (isLate) {
      return dayCount < 0
        ? t('orders.due.daysLate', {count: -dayCount})
        : t('orders.due.late');
    }
    if (dayCount === 0) {
      return order.dueAt
        ? t('orders.due.on', {date: format.time(order.dueAt)})
        : t('orders.due.today');
    }
    const isThisWeek = dayCount > 0 && dayCount < WEEK_DAY_COUNT;
    return t('orders.due.on', {
      date: format.datePattern(order.dueDate, isThisWeek ? 'ddd' : 'D MMM'),
    });
  }

  return (
    <Text
      variant="small"
      align="center"
      weight={isLate ? 'bold' : 'regular'}
      color={isLate ? 'dangerText' : 'secondaryText'}>
      {getLabel()}
    </Text>
  );
}
