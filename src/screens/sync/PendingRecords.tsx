import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListGroup, Section} from '../../components';
import {useTheme} from '../../context';
import {RecordSummary} from './RecordSummary';
import {usePagedEntries} from './usePagedEntries';

export function PendingRecords() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {entries, showMoreButton} = usePagedEntries('pending');
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.pendingTitle')}>
      <ListGroup>
        {entries.map(({mutation}) => (
          <View key={mutation.id} style={tw`px-4 py-3`}>
            <RecordSummary mutation={mutation} tone="neutral" />
          </View>
        ))}
      </ListGroup>
      {showMoreButton}
    </Section>
  );
}
