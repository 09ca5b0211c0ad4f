import {useTranslation} from 'react-i18next';
import {
  ConnectionBanner,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {EXPORT_KINDS, IMPORT_KINDS, KIND_ICONS} from './kinds';

export function DataTransferScreen({navigation}: ScreenProps<'DataTransfer'>) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('transfer.title')}
      banner={<ConnectionBanner message={t('transfer.offline')} />}>
      <Section title={t('transfer.importSection')}>
        <ListGroup>
          {IMPORT_KINDS.map(kind => (
            <ListRow
              key={kind}
              icon={KIND_ICONS[kind]}
              tone="success"
              title={t(`transfer.import.${kind}.title`)}
              subtitle={t(`transfer.import.${kind}.description`)}
              onPress={() => navigation.navigate('Import', {kind})}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('transfer.exportSection')}>
        <ListGroup>
          {EXPORT_KINDS.map(kind => (
            <ListRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`transfer.kind.${kind}`)}
              subtitle={t(`transfer.kindDescription.${kind}`)}
              onPress={() => navigation.navigate('Export', {kind})}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
