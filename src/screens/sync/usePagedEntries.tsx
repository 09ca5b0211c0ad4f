import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useFormat} from '../../context';
import type {OutboxEntry} from '../../services/outbox/Outbox';
import {useAppSelector} from '../../store/hooks';
import {selectOutboxEntries} from '../../store/outbox/selectors';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

/** The oldest entries in `syncState`. A long backlog must not hide the sections below it. */
export function usePagedEntries(syncState: OutboxEntry['syncState']) {
  const {t} = useTranslation();
  const format = useFormat();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const entries = useAppSelector(selectOutboxEntries).filter(
    entry => entry.syncState === syncState,
  );
  const hiddenCount = entries.length - visibleCount;
  return {
    entries: entries.slice(0, visibleCount),
    showMoreButton: hiddenCount > 0 && (
      <Button
        variant="link"
        size="compact"
        title={t('sync.showMore', {number: format.number(hiddenCount)})}
        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
      />
    ),
  };
}
