import {validateUnitPrice} from '@kilau/domain';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, MoneyField, Row, Text, Touchable} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {formatTurnaround} from '../../../utils/serviceText';
import type {StarterService, StarterValues} from './starterServices';

interface StarterRowProps {
  control: Control<StarterValues>;
  index: number;
  service: StarterService;
}

export function StarterRow({control, index, service}: StarterRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {field} = useController({control, name: `rows.${index}.isSelected`});
  const isSelected = field.value;
  const unitLabel = t(`catalog.perUnit.${service.unit}`);

  return (
    <Row style={tw`items-start px-4 py-2`}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={service.name}
        onPress={() => field.onChange(!isSelected)}
        style={tw`min-h-13 flex-1 flex-row items-center gap-3`}>
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isSelected ? 'primaryText' : 'secondaryText'}
        />
        <View style={tw`flex-1`}>
          <Text variant="subtitle">{service.name}</Text>
          <Text variant="caption" color="secondaryText">
            {`${unitLabel} · ${formatTurnaround(service, format)}`}
          </Text>
        </View>
      </Touchable>
      {isSelected && (
        <MoneyField
          control={control}
          name={`rows.${index}.price`}
          label=""
          aria-label={t('catalog.starter.priceOf', {name: service.name})}
          validate={validateUnitPrice}
          style={tw`w-5/12 min-w-32`}
        />
      )}
    </Row>
  );
}
