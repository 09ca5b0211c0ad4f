import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ListGroupItem,
  PagedList,
  Screen,
  Text,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import {usePagedApiQuery} from '../../store/api/usePagedApiQuery';
import {
  selectBranches,
  selectCurrentBranch,
} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {ActivityFilterChips, type ActivityFilter} from './ActivityFilterChips';
import {ActivityRow} from './ActivityRow';

export function ActivityLogScreen() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();

  const hasSeveralBranches = useAppSelector(selectBranches).length > 1;
  const currentBranch = useAppSelector(selectCurrentBranch);
  const [filter, setFilter] = useState<ActivityFilter>(
    hasSeveralBranches ? {branchId: currentBranch.id} : {},
  );

  const {range, ...query} = filter;
  const activity = usePagedApiQuery('/activity', {query: {...query, ...range}});
  const {pages} = activity;
  const entries = useMemo(
    () => pages?.flatMap(page => page.entries) ?? [],
    [pages],
  );

  function renderEmptyState() {
    return Object.values(filter).some(Boolean) ? (
      <EmptyState
        icon="magnify"
        title={t('common.noResults')}
        message={t('activity.noResults')}
        action={{
          label: t('activity.clearFilters'),
          onPress: () => setFilter({}),
        }}
      />
    ) : (
      <EmptyState
        icon="history"
        title={t('activity.empty.title')}
        message={t('activity.empty.message')}
      />
    );
  }

  return (
    <Screen
      title={t('activity.title')}
      headerContent={
        <ActivityFilterChips filter={filter} onChange={setFilter} />
      }
      scrollable={false}>
      <PagedList
        query={activity}
        emptyState={renderEmptyState()}
        data={entries}
        keyExtractor={entry => entry.id}

        renderItem={({item: entry, index}) => {
          const isFirstOfDay =
            entries[index - 1]?.businessDate !== entry.businessDate;
          const isLastOfDay =
            entries[index + 1]?.businessDate !== entry.businessDate;
          return (
            <>
              {isFirstOfDay && (
                <Text
                  role="heading"
                  variant="label"
                  color="secondaryText"
                  style={tw.style('px-0.5 pb-2', index > 0 && 'pt-4')}>
                  {format.relativeDate(entry.businessDate)}
                </Text>
              )}
              <ListGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
                <ActivityRow
                  entry={entry}
                  showsBranch={hasSeveralBranches && !filter.branchId}
                />
              </ListGroupItem>
            </>
          );
        }}
      />
    </Screen>
  );
}
