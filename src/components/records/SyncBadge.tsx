import {useTranslation} from 'react-i18next';
import type {RecordSyncState} from '../../store/outbox/selectors';
import {Badge} from '../display/Badge';

/** Marks a record that the server does not have yet. */
export function SyncBadge({syncState}: {syncState: RecordSyncState}) {
  const {t} = useTranslation();
  switch (syncState) {
    case 'synced':
      return null;
    case 'pending':
      return (
        <Badge icon="cloud-upload-outline" label={t('orders.card.pending')} />
      );
    case 'failed':
      return (
        <Badge tone="danger" icon="alert-circle" label={t('sync.failed')} />
      );
  }
}
