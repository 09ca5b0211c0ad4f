import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  MonthCalendar,
  Section,
  Text,
  Touchable,
  type DateRange,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useApiQuery} from '../../store/api/useApiQuery';
import type {ReportResult} from '../../store/reports/lastReport';
import {getMonthRange} from '../../utils/dateRanges';
import {useCompactAmount} from './useCompactAmount';

interface RevenueCalendarProps {
  result: ReportResult;
  onRangePress: (range: DateRange) => void;
}

/** Shows whole months, independently of the report's range. */
export function RevenueCalendar({
  result: {query, report},
  onRangePress,
}: RevenueCalendarProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const formatCompactAmount = useCompactAmount();
  const getErrorMessage = useErrorMessage();
  const [month, setMonth] = useState(query.to.slice(0, 7));
  const {data, errorCode, refetch} = useApiQuery('/reports', {
    query: {...getMonthRange(month), branch: query.branchId},
  });
  const revenueByDate = new Map(
    [...(data?.dailyTotals ?? []), ...report.dailyTotals].map(day => [
      day.date,
      day.revenueReceived,
    ]),
  );

  function renderDay(date: string) {
    const revenue = revenueByDate.get(date);
    const isFuture = date > format.today;
    return (
      <Touchable
        aria-label={[
          format.datePattern(date, 'dddd, D MMMM'),
          revenue !== undefined && format.rupiah(revenue),
        ]
          .filter(Boolean)
          .join(': ')}
        disabled={isFuture}
        onPress={() => onRangePress({from: date, to: date})}
        style={tw.style(
          'mx-px h-12 items-center self-stretch rounded-lg border border-transparent pt-1',
          Boolean(revenue) && 'bg-primarySurface',
          date === format.today && 'border-primary',
          isFuture && 'opacity-35',
        )}>
        <Text variant="label" allowFontScaling={false}>
          {format.datePattern(date, 'D')}
        </Text>
        <Text
          variant="small"
          weight="semibold"
          color="primaryText"
          numberOfLines={1}
          allowFontScaling={false}
          style={tw`text-[11px]`}>
          {revenue ? formatCompactAmount(revenue) : ''}
        </Text>
      </Touchable>
    );
  }

  return (
    <Section title={t('reports.calendar')}>
      <Card style={tw`gap-2 px-1 pb-2 pt-1`}>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          maxDate={format.today}
          renderDay={renderDay}
        />
        {errorCode && (
          <Banner
            tone="neutral"
            message={getErrorMessage(errorCode)}
            action={{label: t('common.retry'), onPress: refetch}}
          />
        )}
      </Card>
    </Section>
  );
}
