import {useState} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import type {DateRange} from '../../utils/dateRanges';
import {Touchable} from '../controls/Touchable';
import {Text} from '../display/Text';
import {MonthCalendar} from './MonthCalendar';

/** Keeps a sheet's height, and so the month buttons, fixed from month to month. */
const SIX_WEEK_HEIGHT = 344;

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface DatePickerProps extends DateLimits {
  selection: DateRange | undefined;
  hasYearButtons?: boolean;
  onDatePress: (date: string) => void;
}

export function DatePicker({
  selection,
  hasYearButtons,
  onDatePress,
  minDate,
  maxDate,
}: DatePickerProps) {
  const {tw} = useTheme();
  const format = useFormat();
  const [month, setMonth] = useState(
    (selection?.to ?? format.today).slice(0, 7),
  );

  function renderDay(date: string) {
    const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
    const isSelected =
      selection !== undefined && date >= selection.from && date <= selection.to;
    const isFirst = date === selection?.from;
    const isLast = date === selection?.to;
    const isToday = date === format.today;
    const unselectedColor = isToday ? 'primaryText' : 'text';
    return (
      <Touchable
        aria-label={format.datePattern(date, 'dddd, D MMMM YYYY')}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onDatePress(date)}
        style={tw.style(
          'h-11 self-stretch',
          isSelected && 'bg-primarySurface',
          isFirst && 'rounded-l-input',
          isLast && 'rounded-r-input',
          isDisabled && 'opacity-35',
        )}>
        <View
          style={tw.style(
            'flex-1 items-center justify-center rounded-input',
            (isFirst || isLast) && 'bg-primary',
          )}>
          <Text
            weight={isToday || isSelected ? 'bold' : 'regular'}
            color={isFirst || isLast ? 'onFill' : unselectedColor}>
            {format.datePattern(date, 'D')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={{minHeight: SIX_WEEK_HEIGHT}}>
      <MonthCalendar
        hasYearButtons={hasYearButtons}
        month={month}
        onMonthChange={setMonth}
        minDate={minDate}
        maxDate={maxDate}
        renderDay={renderDay}
      />
    </View>
  );
}
