import {addDays} from '@kilau/domain';
import moment from 'moment';
import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import {IconButton} from '../controls/IconButton';
import {Text} from '../display/Text';

const REFERENCE_MONDAY = '2024-01-01';
const WEEK_DATES = Array.from({length: 7}, (_, index) =>
  addDays(REFERENCE_MONDAY, index),
);

type DayRenderer = (date: string) => ReactNode;

// The library memoizes its days, so they read the current renderer from a context.
const DayRendererContext = createContext<DayRenderer>(() => null);

function CalendarDay({date}: {date?: DateData}) {
  const renderDay = useContext(DayRendererContext);
  return date ? renderDay(date.dateString) : null;
}

const EmptyHeader = () => null;

interface MonthCalendarProps {
  /** `YYYY-MM` */
  month: string;
  onMonthChange: (month: string) => void;
  /** Months entirely outside these dates cannot be reached. */
  minDate?: string;
  maxDate?: string;
  renderDay: DayRenderer;
}

export function MonthCalendar({
  month,
  onMonthChange,
  minDate,
  maxDate,
  renderDay,
}: MonthCalendarProps) {
  const {t} = useTranslation();
  const {tw, colors, scheme} = useTheme();
  const format = useFormat();
  const theme = useMemo(
    () => ({calendarBackground: colors.card, weekVerticalMargin: 1}),
    [colors],
  );
  const firstDate = `${month}-01`;
  const getAdjacentMonth = (offset: number) =>
    moment.utc(firstDate).add(offset, 'month').format('YYYY-MM');

  return (
    <View>
      <View style={tw`flex-row items-center`}>
        <IconButton
          icon="chevron-left"
          label={t('common.calendar.previousMonth')}
          disabled={minDate !== undefined && month <= minDate.slice(0, 7)}
          onPress={() => onMonthChange(getAdjacentMonth(-1))}
        />
        <Text role="heading" weight="bold" align="center" style={tw`flex-1`}>
          {format.datePattern(firstDate, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.calendar.nextMonth')}
          disabled={maxDate !== undefined && month >= maxDate.slice(0, 7)}
          onPress={() => onMonthChange(getAdjacentMonth(1))}
        />
      </View>
      <View aria-hidden style={tw`flex-row pb-1`}>
        {WEEK_DATES.map(date => (
          <Text
            key={date}
            variant="small"
            color="secondaryText"
            align="center"
            style={tw`flex-1`}>
            {format.datePattern(date, 'ddd')}
          </Text>
        ))}
      </View>
      <DayRendererContext value={renderDay}>
        {/* The library reads `theme` only when it mounts. */}
        <Calendar
          key={`${month}-${scheme}`}
          initialDate={firstDate}
          firstDay={1}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={theme}
          style={tw`pl-0 pr-0`}
        />
      </DayRendererContext>
    </View>
  );
}
