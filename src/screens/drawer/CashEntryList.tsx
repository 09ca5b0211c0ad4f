import type {CashEntry} from '@kilau/domain';
import type {ReactElement} from 'react';
import {List, ListGroupItem} from '../../components';
import {CashEntryRow} from './CashEntryRow';

interface CashEntryListProps {
  /** Earliest first. They are shown latest first. */
  entries: readonly CashEntry[];
  header?: ReactElement;
}

export function CashEntryList({entries, header}: CashEntryListProps) {
  return (
    <List
      data={[...entries].reverse()}
      keyExtractor={entry => entry.id}
      ListHeaderComponent={header}
      renderItem={({item, index}) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === entries.length - 1}>
          <CashEntryRow entry={item} />
        </ListGroupItem>
      )}
    />
  );
}
