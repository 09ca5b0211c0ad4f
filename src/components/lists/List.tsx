import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useTheme} from '../../context/ThemeContext';
import {useRefreshControl} from './useRefreshControl';

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'refreshing'
> {
  /** Enables pull to refresh. The indicator shows until the result settles. */
  onRefresh?: () => unknown;
}

/** A virtualized list with the screen's padding. */
export function List<Item>({onRefresh, ...props}: ListProps<Item>) {
  const {tw} = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // New records are inserted at the top, where they must become visible.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={tw`p-4`}
      refreshControl={refreshControl}
      {...props}
    />
  );
}
