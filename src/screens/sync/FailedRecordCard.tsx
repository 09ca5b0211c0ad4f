import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, Row} from '../../components';
import {useTheme} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {OutboxEntry} from '../../services/outbox/Outbox';
import {RecordSummary} from './RecordSummary';
import {useRecordDescription} from './useRecordDescription';

interface FailedRecordCardProps {
  entry: OutboxEntry;
  onRetry: () => void;
  /** Given only to an owner. */
  onDiscard?: () => void;
}

export function FailedRecordCard({
  entry,
  onRetry,
  onDiscard,
}: FailedRecordCardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const getErrorMessage = useErrorMessage();
  const {title, subject} = useRecordDescription(entry.mutation);
  const record = `${title} ${subject}`.trim();
  return (
    <Card>
      <RecordSummary mutation={entry.mutation} />
      <Banner tone="danger" message={getErrorMessage(entry.errorCode)} />
      <Row style={tw`items-stretch`}>
        {onDiscard && (
          <Button
            variant="plain"
            size="compact"
            title={t('sync.discard.action')}
            accessibilityLabel={t('sync.discard.label', {record})}
            onPress={onDiscard}
            style={tw`flex-1`}
          />
        )}
        <Button
          variant="secondary"
          size="compact"
          title={t('sync.retry')}
          accessibilityLabel={t('sync.retryLabel', {record})}
          onPress={onRetry}
          style={tw`flex-1`}
        />
      </Row>
    </Card>
  );
}
