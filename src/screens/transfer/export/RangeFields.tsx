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
import {getPresetRanges, type RangePreset} from '../../../utils/dateRanges';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

interface RangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({range, onChange}: RangeFieldsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // In January, this month and this year are the same range.
  const [pressedPreset, setPressedPreset] = useState<RangePreset>();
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
      <ChipRow scrollable>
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
