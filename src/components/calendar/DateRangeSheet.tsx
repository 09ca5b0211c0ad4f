import {countDaysBetween, LIMITS} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import type {DateRange} from '../../utils/dateRanges';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {Row} from '../layout/Row';
import {BottomSheet, type SheetProps} from '../sheets/BottomSheet';
import {DatePicker} from './DatePicker';

interface DateRangeSheetProps extends SheetProps {
  value: DateRange | undefined;
  onChange: (range: DateRange) => void;
  /** Adds a button that removes the range. */
  onClear?: () => void;
}

/** Selects past dates, up to the length of the longest report. */
export function DateRangeSheet({
  value,
  onChange,
  onClear,
  ...sheetProps
}: DateRangeSheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const [draft, setDraft] = useState<DateRange & {isComplete: boolean}>();
  const range = draft ?? value;
  const isTooLong =
    range !== undefined &&
    countDaysBetween(range.from, range.to) >= LIMITS.reportRangeDays;

  function handleDatePress(date: string) {
    if (!draft || draft.isComplete) {
      setDraft({from: date, to: date, isComplete: false});
    } else if (date < draft.from) {
      setDraft({...draft, from: date, isComplete: true});
    } else {
      setDraft({...draft, to: date, isComplete: true});
    }
  }

  function handleApply() {
    sheetProps.onClose();
    if (range) {
      onChange({from: range.from, to: range.to});
    }
  }

  function handleClear() {
    sheetProps.onClose();
    onClear?.();
  }

  function getSubtitle() {
    if (!draft) {
      return t('common.calendar.selectFirstDay');
    }
    const dates = format.dateRange(draft.from, draft.to);
    return draft.isComplete
      ? dates
      : t('common.calendar.selectLastDay', {date: dates});
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('common.calendar.selectDates')}
      subtitle={getSubtitle()}
      onClosed={() => setDraft(undefined)}
      footer={
        <>
          {isTooLong && (
            <Banner
              tone="danger"
              message={t('common.calendar.rangeTooLong', {
                max: format.number(LIMITS.reportRangeDays),
              })}
            />
          )}
          <Row>
            {onClear && (
              <Button
                variant="secondary"
                title={t('common.clear')}
                onPress={handleClear}
                style={tw`flex-1`}
              />
            )}
            <Button
              title={t('common.apply')}
              disabled={!range || isTooLong}
              onPress={handleApply}
              style={tw`flex-1`}
            />
          </Row>
        </>
      }>
      <DatePicker
        hasYearButtons
        selection={range}
        maxDate={format.today}
        onDatePress={handleDatePress}
      />
    </BottomSheet>
  );
}
