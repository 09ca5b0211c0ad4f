import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  CountTile,
  IconTile,
  ProgressBar,
  Row,
  SYNC_APPEARANCE,
  Text,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppSelector} from '../../store/hooks';
import {
  selectFailedCount,
  selectPendingCount,
} from '../../store/outbox/selectors';
import {
  selectIsOnline,
  selectLastSyncedAt,
  selectSyncErrorCode,
  selectSyncProgress,
} from '../../store/sync/selectors';
import {selectSyncStatus} from '../../store/sync/status';

export function SyncSummary() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const syncStatus = useAppSelector(selectSyncStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const progress = useAppSelector(selectSyncProgress);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const pendingCount = useAppSelector(selectPendingCount);
  const failedCount = useAppSelector(selectFailedCount);

  // While records are being sent, the previous attempt's error is out of date.
  const status = progress ? 'sending' : syncStatus;
  const appearance = SYNC_APPEARANCE[progress ? 'pending' : syncStatus];
  const errorMessage = errorCode && !progress && getErrorMessage(errorCode);
  const hint = isOnline ? errorMessage : t('sync.offlineHint');

  return (
    <Card>
      <Row style={tw`gap-3`}>
        <IconTile {...appearance} size={48} round />
        <View aria-live="polite" style={tw`flex-1`}>
          <Text variant="title">{t(`sync.status.${status}`)}</Text>
          <Text variant="caption" color="secondaryText">
            {lastSyncedAt
              ? t('sync.lastSynced', {
                  time: format.dateTime(lastSyncedAt),
                })
              : t('navigation.notSynced')}
          </Text>
        </View>
      </Row>
      {hint ? (
        <Text variant="detail" color="secondaryText">
          {hint}
        </Text>
      ) : null}
      {progress && (
        <View style={tw`gap-1.5`}>
          <ProgressBar
            label={t('sync.status.sending')}
            value={progress.sentCount / progress.totalCount}
          />
          <Text variant="caption" color="secondaryText">
            {t('sync.progress', {
              sent: format.number(progress.sentCount),
              total: format.number(progress.totalCount),
            })}
          </Text>
        </View>
      )}
      <Row style={tw`items-stretch`}>
        <CountTile
          label={t('sync.pending')}
          count={pendingCount}
          tone="primary"
        />
        <CountTile label={t('sync.failed')} count={failedCount} tone="danger" />
      </Row>
    </Card>
  );
}
