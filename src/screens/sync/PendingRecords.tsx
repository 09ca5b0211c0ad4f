import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Footnote, ListGroup, Section} from '../../components';
import {useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectFailedCount} from '../../store/outbox/selectors';
import {RecordSummary} from './RecordSummary';
import {usePagedEntries} from './usePagedEntries';

export function PendingRecords() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {entries, showMoreButton} = usePagedEntries('pending');
  const hasFailures = useAppSelector(selectFailedCount) > 0;
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.pendingTitle')}>
      <ListGroup>
        {entries.map(({mutation}) => (
          <View key={mutation.id} style={tw`px-4 py-3`}>
            <RecordSummary mutation={mutation} />
          </View>
        ))}
      </ListGroup>
      {showMoreButton}
      {hasFailures && <Footnote>{t('sync.waitsForFailed')}</Footnote>}
    </Section>
  );
}
