import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BottomSheet,
  Button,
  Chip,
  IconButton,
  IconTile,
  Keypad,
  Row,
  Text,
} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {useValidationMessage} from '../../../i18n/useValidationMessage';
import {formatLineMeasurement} from '../../../utils/orderText';
import {useCashier} from '../CashierContext';
import {EntryDisplay} from './EntryDisplay';
import {getFirstMeasurementField} from './lineEntry';
import type {LineRequest} from './useLineEditor';
import {useLineEntry} from './useLineEntry';

function LineEntrySheet({
  request,
  visible,
}: {
  request: LineRequest;
  visible: boolean;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const getValidationMessage = useValidationMessage();
  const {lineEditor, step, goToStep} = useCashier();
  const {
    entry,
    line,
    error,
    hasPendingField,
    handleKeyPress,
    selectField,
    revealInvalidField,
  } = useLineEntry(request);
  const {unit, name, iconName} = request.service;
  const isEditingPrice = entry.activeField === 'price';
  const hasNext = hasPendingField || lineEditor.requests.length > 1;
  const decimalKey = unit === 'item' ? null : '.';

  function handleSubmit(onSubmitted?: () => void) {
    if (line) {
      lineEditor.submitLine(line);
      onSubmitted?.();
    } else {
      revealInvalidField();
    }
  }

  function formatOutcome() {
    if (!line) {
      return format.rupiah(0);
    }
    const explanation = line.dimensions
      ? format.quantity(line.quantity, unit)
      : formatLineMeasurement(line, format);
    return [explanation, format.rupiah(line.lineTotal)]
      .filter(Boolean)
      .join(' · ');
  }

  const footer =
    hasNext || step === 'review' ? (
      <Button
        title={hasNext ? t('cashier.line.next') : t('common.done')}
        onPress={() => handleSubmit()}
      />
    ) : (
      <Row style={tw`items-stretch`}>
        <Button
          variant="secondary"
          title={t('cashier.line.addAnother')}
          onPress={() => handleSubmit()}
          style={tw`flex-1`}
        />
        <Button
          title={t('cashier.step.review')}
          trailingIcon="arrow-right"
          onPress={() => handleSubmit(() => goToStep('review'))}
          style={tw`flex-1`}
        />
      </Row>
    );

  return (
    <BottomSheet
      visible={visible}
      onClose={lineEditor.closeSheet}
      footer={footer}>
      <Row style={tw`-mt-2`}>
        {request.line ? (
          <IconButton
            round
            tone="danger"
            icon="trash-can-outline"
            label={t('cashier.line.remove')}
            onPress={() => lineEditor.removeLine(request.lineId)}
          />
        ) : (
          <IconTile icon={iconName} />
        )}
        <View style={tw`flex-1 pl-1`}>
          <Text role="heading" variant="subtitle" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {t('cashier.line.pricePerUnit', {
              price: format.rupiah(Number(entry.texts.price)),
              unit: t(`common.unit.${unit}`),
            })}
          </Text>
        </View>
        <Chip
          icon={isEditingPrice ? 'check' : 'pencil-outline'}
          label={t('cashier.line.field.price')}
          selected={isEditingPrice}
          onPress={() =>
            selectField(
              isEditingPrice ? getFirstMeasurementField(unit) : 'price',
            )
          }
        />
      </Row>
      <View aria-live="polite" style={tw`gap-0.5`}>
        <EntryDisplay entry={entry} unit={unit} onFieldPress={selectField} />
        <Text
          variant="detail"
          weight="semibold"
          color={error ? 'dangerText' : 'secondaryText'}
          align="center">
          {getValidationMessage(error) ?? formatOutcome()}
        </Text>
      </View>
      <Keypad
        extraKey={isEditingPrice ? '000' : decimalKey}
        onKeyPress={handleKeyPress}
      />
    </BottomSheet>
  );
}

/** Asks for a line's weight, count or dimensions, and lets the cashier change its price. */
export function LineSheet() {
  const [request] = useCashier().lineEditor.requests;
  // The last request stays mounted while its sheet closes.
  const [shownRequest, setShownRequest] = useState(request);
  if (request && request !== shownRequest) {
    setShownRequest(request);
  }
  return shownRequest ? (
    <LineEntrySheet request={shownRequest} visible={request !== undefined} />
  ) : null;
}
