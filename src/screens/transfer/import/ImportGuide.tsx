import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Badge,
  Card,
  Icon,
  ListGroup,
  ListRow,
  Section,
  Text,
} from '../../../components';
import {useTheme} from '../../../context';
import type {ImportKind} from '../../../navigation/types';

const COLUMNS = {
  customers: [
    {name: 'name', isRequired: true},
    {name: 'phone', isRequired: false},
    {name: 'address', isRequired: false},
    {name: 'note', isRequired: false},
  ],
  services: [
    {name: 'serviceName', isRequired: true},
    {name: 'price', isRequired: true},
    {name: 'unit', isRequired: true},
    {name: 'estimate', isRequired: false},
    {name: 'minimum', isRequired: false},
  ],
} as const;

function ExampleSheet({kind}: {kind: ImportKind}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const rows = (['header', 'firstRow', 'secondRow'] as const).map(row =>
    t(`transfer.import.${kind}.example.${row}`).split('|'),
  );
  return (
    <View style={tw`overflow-hidden rounded-input border border-border`}>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={tw.style(
            'flex-row',
            rowIndex === 0 ? 'bg-successSurface' : 'border-t border-border',
          )}>
          {cells.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              style={tw.style(
                'flex-1 p-2',
                columnIndex > 0 && 'border-l border-border',
              )}>
              <Text
                variant="small"
                weight={rowIndex === 0 ? 'bold' : undefined}
                color={rowIndex === 0 ? 'successText' : 'text'}
                numberOfLines={1}>
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** What the file must look like, shown before one is picked. */
export function ImportGuide({kind}: {kind: ImportKind}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <>
      <Card>
        <Text variant="detail">
          {t(`transfer.import.${kind}.introduction`)}
        </Text>
        <ExampleSheet kind={kind} />
        <View style={tw`flex-row gap-2`}>
          <Icon name="shield-check-outline" size={18} color="secondaryText" />
          <Text variant="caption" color="secondaryText" style={tw`flex-1`}>
            {t('transfer.import.reassurance')}
          </Text>
        </View>
      </Card>
      <Section title={t('transfer.import.columnSection')}>
        <ListGroup>
          {COLUMNS[kind].map(({name, isRequired}) => (
            <ListRow
              key={name}
              title={t(`transfer.import.column.${name}`)}
              subtitle={t(`transfer.import.columnHint.${name}`)}
              trailing={
                isRequired && (
                  <Badge tone="primary" label={t('transfer.import.required')} />
                )
              }
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
