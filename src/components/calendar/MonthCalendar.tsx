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

const STEPS = {
  previousYear: {icon: 'chevron-double-left', monthCount: -12},
  previousMonth: {icon: 'chevron-left', monthCount: -1},
  nextMonth: {icon: 'chevron-right', monthCount: 1},
  nextYear: {icon: 'chevron-double-right', monthCount: 12},
} as const;

function clampMonth(month: string, minDate = month, maxDate = month) {
  const minMonth = minDate.slice(0, 7);
  const maxMonth = maxDate.slice(0, 7);
  if (month < minMonth) {
    return minMonth;
  }
  return month > maxMonth ? maxMonth : month;
}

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
  hasYearButtons?: boolean;
  renderDay: DayRenderer;
}

export function MonthCalendar({
  month,
  onMonthChange,
  minDate,
  maxDate,
  hasYearButtons = false,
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

  function renderStepButton(step: keyof typeof STEPS) {
    const {icon, monthCount} = STEPS[step];
    const steppedMonth = moment
      .utc(firstDate)
      .add(monthCount, 'month')
      .format('YYYY-MM');
    const targetMonth = clampMonth(steppedMonth, minDate, maxDate);
    return (
      <IconButton
        icon={icon}
        label={t(`common.calendar.${step}`)}
        disabled={targetMonth === month}
        onPress={() => onMonthChange(targetMonth)}
      />
    );
  }

  return (
    <View>
      <View style={tw`flex-row items-center`}>
        {hasYearButtons && renderStepButton('previousYear')}
        {renderStepButton('previousMonth')}
        <Text role="heading" weight="bold" align="center" style={tw`flex-1`}>
          {format.datePattern(
            firstDate,
            hasYearButtons ? 'MMM YYYY' : 'MMMM YYYY',
          )}
        </Text>
        {renderStepButton('nextMonth')}
        {hasYearButtons && renderStepButton('nextYear')}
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
