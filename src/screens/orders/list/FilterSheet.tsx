import {
  addDays,
  ORDER_STATUSES,
  PAYMENT_STATES,
  type OrderAttention,
} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  Chip,
  ChipRow,
  DateRangeSheet,
  FieldFrame,
  Row,
  type SheetProps,
} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import type {OrderFilter} from '../../../store/orders/orderFilter';

const ATTENTIONS: OrderAttention[] = [
  'overdue',
  'dueToday',
  'notNotified',
  'uncollected',
  'refundDue',
];
const PAYMENT_FILTERS = ['outstanding', ...PAYMENT_STATES] as const;

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A single choice. Tapping the selected chip clears it. */
function ChipGroup<Value extends string>({
  label,
  values,
  getLabel,
  selectedValue,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <FieldFrame label={label}>
      <ChipRow>
        {values.map(value => (
          <Chip
            key={value}
            label={getLabel(value)}
            selected={value === selectedValue}
            onPress={() =>
              onChange(value === selectedValue ? undefined : value)
            }
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

interface FilterSheetProps extends SheetProps {
  filter: OrderFilter;
  onApply: (filter: OrderFilter) => void;
}

export function FilterSheet({
  filter,
  onApply,
  ...sheetProps
}: FilterSheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const [draft, setDraft] = useState(filter);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const {today} = format;
  const range =
    draft.from && draft.to ? {from: draft.from, to: draft.to} : undefined;
  const presets = [
    {label: t('common.today'), from: today},
    {label: t('orders.filter.lastWeek'), from: addDays(today, -6)},
  ];
  const selectedPreset = presets.find(
    preset => preset.from === draft.from && draft.to === today,
  );
  const customRange = selectedPreset ? undefined : range;

  const updateDraft = (changes: OrderFilter) =>
    setDraft({...draft, ...changes});
  const clearDates = () => updateDraft({from: undefined, to: undefined});

  function applyFilter(nextFilter: OrderFilter) {
    sheetProps.onClose();
    onApply(nextFilter);
  }

  return (
    <>
      <BottomSheet
        {...sheetProps}
        title={t('orders.filter.title')}
        footer={
          <Row>
            <Button
              variant="secondary"
              title={t('orders.filter.reset')}
              onPress={() => applyFilter({})}
              style={tw`flex-1`}
            />
            <Button
              title={t('common.apply')}
              onPress={() => applyFilter(draft)}
              style={tw`flex-1`}
            />
          </Row>
        }>
        <ChipGroup
          label={t('orders.filter.payment')}
          values={PAYMENT_FILTERS}
          getLabel={value => t(`common.paymentState.${value}`)}
          selectedValue={draft.paymentState}
          onChange={paymentState => updateDraft({paymentState})}
        />
        <FieldFrame label={t('orders.filter.date')}>
          <ChipRow>
            {presets.map(preset => (
              <Chip
                key={preset.from}
                label={preset.label}
                selected={preset === selectedPreset}
                onPress={() =>
                  preset === selectedPreset
                    ? clearDates()
                    : updateDraft({from: preset.from, to: today})
                }
              />
            ))}
            <Chip
              icon="calendar-outline"
              label={
                customRange
                  ? format.dateRange(customRange.from, customRange.to)
                  : t('orders.filter.dates')
              }
              selected={customRange !== undefined}
              onPress={() => setIsCalendarOpen(true)}
            />
          </ChipRow>
        </FieldFrame>
        <ChipGroup
          label={t('dashboard.attention.title')}
          values={ATTENTIONS}
          getLabel={value => t(`orders.attention.${value}`)}
          selectedValue={draft.attention}
          onChange={attention => updateDraft({attention})}
        />
        <ChipGroup
          label={t('orders.filter.status')}
          values={ORDER_STATUSES}
          getLabel={value => t(`common.status.${value}`)}
          selectedValue={draft.status}
          onChange={status => updateDraft({status})}
        />
      </BottomSheet>
      <DateRangeSheet
        visible={isCalendarOpen}
        value={range}
        onChange={updateDraft}
        onClear={range && clearDates}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
