import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {usePagedApiQuery} from '../../store/api/usePagedApiQuery';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {ErrorState} from '../feedback/ErrorState';
import {SkeletonList} from '../feedback/Skeleton';
import {List} from './List';

interface PagedListProps<Item> extends ComponentProps<typeof List<Item>> {
  query: ReturnType<typeof usePagedApiQuery>;
  emptyState: ReactNode;
}

/** A `List` of a paged route's records, with its loading, error and empty states. */
export function PagedList<Item>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>) {
  const {pages, errorCode, isFetching, hasMore, loadMore, refetch} = query;
  const {t} = useTranslation();
  const {tw} = useTheme();
  const getErrorMessage = useErrorMessage();
  const hasItems = Boolean(listProps.data?.length);

  function renderStatus() {
    if (errorCode) {
      const message = getErrorMessage(errorCode);
      return pages ? (
        <Banner
          tone="danger"
          message={message}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      ) : (
        <ErrorState message={message} onRetry={refetch} />
      );
    }
    if (!pages) {
      return <SkeletonList />;
    }
    if (hasMore) {
      return (
        <Button
          variant="link"
          title={t('common.showMore')}
          loading={isFetching}
          onPress={loadMore}
        />
      );
    }
    return !hasItems && emptyState;
  }

  return (
    <List
      onRefresh={refetch}
      onEndReached={errorCode ? undefined : loadMore}
      ListFooterComponent={
        <View style={hasItems && tw`pt-3`}>{renderStatus()}</View>
      }
      {...listProps}
    />
  );
}
