import {getDecimalSeparator, type Unit} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {AmountText, Row, Text, Touchable} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {
  getMeasurementFields,
  type EntryField,
  type LineEntry,
} from './lineEntry';

interface EntryDisplayProps {
  entry: LineEntry;
  unit: Unit;
  onFieldPress: (field: EntryField) => void;
}

/** The value that the keypad is typing. */
export function EntryDisplay({entry, unit, onFieldPress}: EntryDisplayProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();

  function renderValue(field: EntryField, unitLabel: string) {
    const text = entry.texts[field];
    return (
      <Text
        variant="display"
        align="center"
        color={text === '' ? 'secondaryText' : 'text'}
        numberOfLines={1}>
        {(text || '0').replace('.', getDecimalSeparator(format.language))}
        <Text variant="title" color="secondaryText">{` ${unitLabel}`}</Text>
      </Text>
    );
  }

  if (entry.activeField === 'price') {
    return (
      <AmountText align="center" color="primaryText">
        {format.rupiah(Number(entry.texts.price))}
      </AmountText>
    );
  }
  if (unit !== 'm2') {
    return renderValue(
      'quantity',
      unit === 'item' ? '×' : t(`common.unit.${unit}`),
    );
  }
  return (
    <Row role="radiogroup">
      {getMeasurementFields(unit).map(field => (
        <Touchable
          key={field}
          role="radio"
          aria-checked={field === entry.activeField}
          onPress={() => onFieldPress(field)}
          style={tw.style(
            'flex-1 rounded-input border-2 pt-1',
            field === entry.activeField ? 'border-primary' : 'border-border',
          )}>
          <Text variant="small" color="secondaryText" align="center">
            {t(`cashier.line.field.${field}`)}
          </Text>
          {renderValue(field, t('cashier.line.metre'))}
        </Touchable>
      ))}
    </Row>
  );
}
