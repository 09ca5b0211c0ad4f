import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footnote, Section, useToast} from '../../components';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {retryEntries} from '../../store/outbox/thunks';
import {selectIsOwner} from '../../store/session/selectors';
import {DiscardRecordSheet} from './DiscardRecordSheet';
import {FailedRecordCard} from './FailedRecordCard';
import {usePagedEntries} from './usePagedEntries';

export function FailedRecords() {
  const {t} = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectIsOwner);
  const {entries, showMoreButton} = usePagedEntries('failed');
  const [discardedId, setDiscardedId] = useState<string | null>(null);

  function handleRetry(mutationIds?: string[]) {
    if (!dispatch(retryEntries(mutationIds))) {
      showToast(t('errors.storage_failed'), 'danger');
    }
  }

  return (
    <>
      {entries.length > 0 && (
        <Section
          title={t('sync.failed')}
          action={
            entries.length > 1 && (
              <Button
                variant="link"
                size="compact"
                title={t('sync.retryAll')}
                onPress={() => handleRetry()}
              />
            )
          }>
          {entries.map(entry => (
            <FailedRecordCard
              key={entry.mutation.id}
              entry={entry}
              onRetry={() => handleRetry([entry.mutation.id])}
              onDiscard={
                isOwner ? () => setDiscardedId(entry.mutation.id) : undefined
              }
            />
          ))}
          {showMoreButton}
          {!isOwner && <Footnote>{t('sync.ownerDiscards')}</Footnote>}
        </Section>
      )}
      <DiscardRecordSheet
        mutationId={discardedId}
        onClose={() => setDiscardedId(null)}
      />
    </>
  );
}
