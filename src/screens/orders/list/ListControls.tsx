import {ORDER_STATUSES, type OrderStatus} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  IconButton,
  SearchField,
  useSheet,
} from '../../../components';
import {useFormat} from '../../../context';
import {selectDashboard} from '../../../store/dashboard/selectors';
import {useAppSelector} from '../../../store/hooks';
import type {OrderFilter} from '../../../store/orders/orderFilter';
import {FilterSheet} from './FilterSheet';

interface ListControlsProps {
  filter: OrderFilter;
  searchText: string;
  onFilterChange: (filter: OrderFilter) => void;
  onSearchTextChange: (text: string) => void;
}

/** The parts of `filter` other than the status, each with the change that removes it. */
function useActiveFilters({attention, paymentState, from, to}: OrderFilter) {
  const {t} = useTranslation();
  const format = useFormat();
  const activeFilters: {label: string; removal: OrderFilter}[] = [];
  if (attention) {
    activeFilters.push({
      label: t(`orders.attention.${attention}`),
      removal: {attention: undefined},
    });
  }
  if (paymentState) {
    activeFilters.push({
      label: t(`common.paymentState.${paymentState}`),
      removal: {paymentState: undefined},
    });
  }
  if (from && to) {
    activeFilters.push({
      label:
        from === to ? format.relativeDate(from) : format.dateRange(from, to),
      removal: {from: undefined, to: undefined},
    });
  }
  return activeFilters;
}

export function ListControls({
  filter,
  searchText,
  onFilterChange,
  onSearchTextChange,
}: ListControlsProps) {
  const {t} = useTranslation();
  const dashboard = useAppSelector(selectDashboard);
  const [filterSheet, openFilterSheet] = useSheet(FilterSheet);
  const activeFilters = useActiveFilters(filter);
  // The counts cover the whole branch, so they would contradict a narrowed list.
  const showsCounts = activeFilters.length === 0 && searchText === '';

  function getStatusLabel(status: OrderStatus) {
    const label = t(`common.status.${status}`);
    return showsCounts && status !== 'delivered' && status !== 'void'
      ? `${label} ${dashboard[`${status}Count`]}`
      : label;
  }

  return (
    <>
      <SearchField
        value={searchText}
        placeholder={t('orders.search')}
        onChangeText={onSearchTextChange}
        action={
          <IconButton
            icon="tune-variant"
            color="primaryText"
            label={t('orders.filter.title')}
            onPress={() => openFilterSheet({filter, onApply: onFilterChange})}
          />
        }
      />
      <ChipRow scrollable>
        {activeFilters.map(({label, removal}) => (
          <Chip
            key={label}
            selected
            label={label}
            trailingIcon="close"
            accessibilityLabel={t('orders.filter.remove', {label})}
            onPress={() => onFilterChange({...filter, ...removal})}
          />
        ))}
        {activeFilters.length === 0 && (
          <Chip
            label={t('common.all')}
            selected={filter.status === undefined}
            onPress={() => onFilterChange({})}
          />
        )}
        {ORDER_STATUSES.map(status => (
          <Chip
            key={status}
            label={getStatusLabel(status)}
            selected={filter.status === status}
            onPress={() =>
              onFilterChange({
                ...filter,
                status: filter.status === status ? undefined : status,
              })
            }
          />
        ))}
      </ChipRow>
      {filterSheet}
    </>
  );
}
