import {
  countDaysBetween,
  UNCOLLECTED_AFTER_DAYS,
  UNITS,
  type Dashboard,
  type OrderAttention,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section, type IconName} from '../../components';
import {useFormat} from '../../context';
import {useAppSelector} from '../../store/hooks';
import type {OrderFilter} from '../../store/orders/orderFilter';
import {selectOrders} from '../../store/orders/selectors';
import {selectIsOwner} from '../../store/session/selectors';
import type {RootState} from '../../store/types';
import type {Tone} from '../../theme';
import {DrawerRow} from './DrawerRow';
import {useOpenOrderList} from './useOpenOrderList';

const OVERDUE_FILTER: OrderFilter = {attention: 'overdue'};
const WEEK_DAY_COUNT = 7;

interface AttentionRow {
  attention: Exclude<OrderAttention, 'paidToday' | 'deliveredToday'>;
  icon: IconName;
  tone: Tone;
  subtitle: string;
}

function selectOldestDueDate(state: RootState) {
  return selectOrders(state, OVERDUE_FILTER)
    .map(order => order.dueDate)
    .sort()[0];
}

function useAttentionRows(dashboard: Dashboard): AttentionRow[] {
  const {t} = useTranslation();
  const format = useFormat();
  const isOwner = useAppSelector(selectIsOwner);
  const oldestDueDate = useAppSelector(selectOldestDueDate) ?? format.today;
  const isDueThisWeek =
    countDaysBetween(oldestDueDate, format.today) < WEEK_DAY_COUNT;
  const quantities = UNITS.filter(
    unit => dashboard.dueTodayQuantities[unit] > 0,
  ).map(unit => format.quantity(dashboard.dueTodayQuantities[unit], unit));

  const rows: AttentionRow[] = [
    {
      attention: 'overdue',
      icon: 'clock-alert-outline',
      tone: 'danger',
      subtitle:
        oldestDueDate === format.today
          ? t('dashboard.attention.overdueTodayHint')
          : t('dashboard.attention.overdueHint', {
              date: format.datePattern(
                oldestDueDate,
                isDueThisWeek ? 'dddd' : 'D MMM',
              ),
            }),
    },
    {
      attention: 'dueToday',
      icon: 'calendar-today-outline',
      tone: 'warning',
      subtitle: t('dashboard.attention.dueTodayHint', {
        quantities: quantities.join(', '),
      }),
    },
    {
      attention: 'notNotified',
      icon: 'message-alert-outline',
      tone: 'success',
      subtitle: t('dashboard.attention.notNotifiedHint'),
    },
    {
      attention: 'uncollected',
      icon: 'package-variant-closed',
      tone: 'primary',
      subtitle: t('dashboard.attention.uncollectedHint', {
        dayCount: UNCOLLECTED_AFTER_DAYS,
      }),
    },
    {
      attention: 'refundDue',
      icon: 'cash-refund',
      tone: 'warning',
      subtitle: t('dashboard.attention.refundDueHint', {
        amount: format.rupiah(dashboard.refundDueAmount),
      }),
    },
    {
      attention: 'overRefunded',
      icon: 'cash-remove',
      tone: 'danger',
      subtitle: t('dashboard.attention.overRefundedHint', {
        amount: format.rupiah(dashboard.overRefundedAmount),
      }),
    },
  ];
  return rows.filter(
    ({attention}) =>
      dashboard[`${attention}Count`] > 0 &&
      (isOwner || attention !== 'overRefunded'),
  );
}

export function AttentionSection({dashboard}: {dashboard: Dashboard}) {
  const {t} = useTranslation();
  const openOrderList = useOpenOrderList();
  const rows = useAttentionRows(dashboard);
  return (
    <Section title={t('dashboard.attention.title')}>
      <ListGroup>
        {rows.map(({attention, ...rowProps}) => (
          <ListRow
            {...rowProps}
            key={attention}
            title={t(`dashboard.attention.${attention}`, {
              count: dashboard[`${attention}Count`],
            })}
            onPress={() => openOrderList({attention})}
          />
        ))}
        {rows.length === 0 && (
          <ListRow
            icon="check-all"
            tone="success"
            title={t('dashboard.attention.none')}
            subtitle={t('dashboard.attention.noneHint')}
          />
        )}
        <DrawerRow />
      </ListGroup>
    </Section>
  );
}
