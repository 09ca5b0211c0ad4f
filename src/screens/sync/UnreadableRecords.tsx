import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, Section, useToast} from '../../components';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectQuarantinedRecords} from '../../store/outbox/selectors';
import {dismissQuarantinedRecords} from '../../store/outbox/thunks';
import {selectIsOwner} from '../../store/session/selectors';
import {useShareText} from '../diagnostics/useShareText';

export function UnreadableRecords() {
  const {t} = useTranslation();
  const showToast = useToast();
  const shareText = useShareText();
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectIsOwner);
  const records = useAppSelector(selectQuarantinedRecords);
  if (records.length === 0) {
    return null;
  }

  const outboxCount = records.filter(({source}) => source === 'outbox').length;
  const cacheCount = records.length - outboxCount;
  const remainingText = records.flatMap(({text}) => text ?? []).join('\n\n');

  function handleDismiss() {
    if (!dispatch(dismissQuarantinedRecords())) {
      showToast(t('errors.storage_failed'), 'danger');
    }
  }

  return (
    <Section title={t('sync.unreadable.title')}>
      <Card>
        {outboxCount > 0 && (
          <Banner
            tone="danger"
            message={t('sync.unreadable.outbox', {count: outboxCount})}
          />
        )}
        {cacheCount > 0 && (
          <Banner
            tone="neutral"
            message={t('sync.unreadable.cache', {count: cacheCount})}
          />
        )}
        {isOwner && remainingText !== '' && (
          <Button
            variant="link"
            size="compact"
            icon="share-variant-outline"
            title={t('sync.unreadable.share')}
            onPress={() => shareText(t('sync.unreadable.title'), remainingText)}
          />
        )}
        <Button
          variant="secondary"
          size="compact"
          title={t('sync.unreadable.dismiss')}
          onPress={handleDismiss}
        />
      </Card>
    </Section>
  );
}
