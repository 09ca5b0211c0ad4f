import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, DateRangeSheet, type DateRange} from '../../components';
import type {RangePreset} from '../../utils/dateRanges';

const RANGE_PRESETS = ['today', 'week', 'thisMonth'] as const;

interface RangeChipsProps {
  /** `undefined` selects no chip. */
  selection: RangePreset | DateRange | undefined;
  range: DateRange;
  onChange: (selection: RangePreset | DateRange) => void;
}

export function RangeChips({selection, range, onChange}: RangeChipsProps) {
  const {t} = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <>
      <ChipRow scrollable>
        {RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`reports.preset.${preset}`)}
            selected={selection === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={t('reports.dates')}
          selected={typeof selection === 'object'}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ChipRow>
      <DateRangeSheet
        visible={isCalendarOpen}
        value={range}
        onChange={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
