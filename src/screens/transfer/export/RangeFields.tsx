import {addDays} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  DateRangeSheet,
  FieldButton,
  type DateRange,
} from '../../../components';
import {useFormat} from '../../../context';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export function getPresetRanges(
  today: string,
): Record<(typeof PRESETS)[number], DateRange> {
  const monthStart = `${today.slice(0, 7)}-01`;
  const yearStart = `${today.slice(0, 4)}-01-01`;
  const lastMonthEnd = addDays(monthStart, -1);
  const lastYearEnd = addDays(yearStart, -1);
  return {
    thisMonth: {from: monthStart, to: today},
    lastMonth: {from: `${lastMonthEnd.slice(0, 7)}-01`, to: lastMonthEnd},
    thisYear: {from: yearStart, to: today},
    lastYear: {from: `${lastYearEnd.slice(0, 4)}-01-01`, to: lastYearEnd},
  };
}

interface RangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({range, onChange}: RangeFieldsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // In January, this month and this year are the same range.
  const [pressedPreset, setPressedPreset] =
    useState<(typeof PRESETS)[number]>();
  const presetRanges = getPresetRanges(format.today);
  const selectedPreset = [
    ...(pressedPreset ? [pressedPreset] : []),
    ...PRESETS,
  ].find(
    preset =>
      presetRanges[preset].from === range.from &&
      presetRanges[preset].to === range.to,
  );
  return (
    <>
      <FieldButton
        label={t('transfer.export.dates')}
        icon="calendar-outline"
        value={format.dateRange(range.from, range.to)}
        onPress={() => setIsCalendarOpen(true)}
      />
      <ChipRow>
        {PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`transfer.export.preset.${preset}`)}
            selected={preset === selectedPreset}
            onPress={() => {
              setPressedPreset(preset);
              onChange(presetRanges[preset]);
            }}
          />
        ))}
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
