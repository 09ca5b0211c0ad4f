import {isOpenStatus, type TemplateStatus} from '@kilau/domain';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {List, OlderOrdersFooter, TabScreen} from '../../components';
import {useTheme} from '../../context';
import type {TabScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {isFilterEmpty, type OrderFilter} from '../../store/orders/orderFilter';
import {selectOrders} from '../../store/orders/selectors';
import {useOlderOrders} from '../../store/orders/useOlderOrders';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {DayHeader} from './list/DayHeader';
import {EmptyList} from './list/EmptyList';
import {ListControls} from './list/ListControls';
import {getListItems, type OrderListItem} from './list/listItems';
import {OrderRow} from './list/OrderRow';
import {SelectionBar} from './list/SelectionBar';
import {useSelection} from './list/useSelection';
import {useStatusFlow} from './status/useStatusFlow';

const NO_FILTER: OrderFilter = {};

/** The template that each row of a follow-up list opens. */
function getReminderStatus({
  attention,
  paymentState,
}: OrderFilter): TemplateStatus | undefined {
  if (attention === 'notNotified') {
    return 'done';
  }
  if (attention === 'uncollected') {
    return 'uncollected';
  }
  return paymentState && paymentState !== 'paid' ? 'unpaid' : undefined;
}

export function OrderListScreen({navigation, route}: TabScreenProps<'Orders'>) {
  const {tw} = useTheme();
  const syncNow = useSyncNow();
  const requestedFilter = route.params?.filter ?? NO_FILTER;
  const [filter, setFilter] = useState(requestedFilter);
  const [searchText, setSearchText] = useState('');
  const {
    selectedIds,
    setSelectedIds,
    startSelection,
    endSelection,
    toggleSelection,
  } = useSelection();
  const {advanceOrders, statusSheets} = useStatusFlow();
  const orders = useAppSelector(state =>
    selectOrders(state, filter, searchText),
  );
  const olderOrders = useOlderOrders({filter, searchText});
  const items = useMemo(() => getListItems(orders), [orders]);
  const openOrders = useMemo(
    () => orders.filter(order => isOpenStatus(order.status)),
    [orders],
  );
  const selectedOrders = openOrders.filter(order => selectedIds?.has(order.id));

  const resetList = useCallback(
    (nextFilter: OrderFilter) => {
      setFilter(nextFilter);
      setSearchText('');
      endSelection();
    },
    [endSelection],
  );
  useEffect(() => resetList(requestedFilter), [requestedFilter, resetList]);

  const handleOpen = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', {orderId}),
    [navigation],
  );

  function renderItem({item, index}: {item: OrderListItem; index: number}) {
    if (item.type === 'day') {
      return (
        <DayHeader
          date={item.date}
          isFirst={index === 0}
          onSelect={
            index === 0 && !selectedIds && openOrders.length > 1
              ? startSelection
              : undefined
          }
        />
      );
    }
    return (
      <OrderRow
        order={item.order}
        checked={selectedIds?.has(item.order.id)}
        reminderStatus={getReminderStatus(filter)}
        onOpen={handleOpen}
        onToggle={toggleSelection}
        onAdvance={advanceOrders}
      />
    );
  }

  return (
    <TabScreen
      scrollable={false}
      headerContent={
        <ListControls
          filter={filter}
          searchText={searchText}
          onFilterChange={setFilter}
          onSearchTextChange={setSearchText}
        />
      }
      footer={
        selectedIds && (
          <SelectionBar
            selectedOrders={selectedOrders}
            onAdvance={toStatus =>
              advanceOrders(selectedOrders, toStatus, endSelection)
            }
            onSelectAll={() =>
              setSelectedIds(new Set(openOrders.map(order => order.id)))
            }
            onCancel={endSelection}
          />
        )
      }>
      <List
        // A different query starts at the top.
        key={JSON.stringify([filter, searchText !== ''])}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        contentContainerStyle={tw`px-4 pb-4`}
        onRefresh={syncNow}
        onEndReached={olderOrders.errorCode ? undefined : olderOrders.loadMore}
        ListEmptyComponent={
          <EmptyList
            isNarrowed={!isFilterEmpty(filter) || searchText !== ''}
            isLoading={olderOrders.isLoading}
            onClear={() => resetList(NO_FILTER)}
          />
        }
        ListFooterComponent={
          <OlderOrdersFooter
            {...olderOrders}
            isListEmpty={orders.length === 0}
          />
        }
      />
      {statusSheets}
    </TabScreen>
  );
}
