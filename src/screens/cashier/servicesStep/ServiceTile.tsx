import {
  getServicePrice,
  sumBy,
  type OrderLine,
  type Service,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, Text, Touchable} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {selectCurrentBranch} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {formatServiceSummary} from '../../../utils/serviceText';
import {useCashier} from '../CashierContext';

interface ServiceTileProps {
  service: Service;
  /** The draft's lines of this service. */
  lines: OrderLine[];
}

export function ServiceTile({service, lines}: ServiceTileProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {lineEditor} = useCashier();
  const branch = useAppSelector(selectCurrentBranch);
  const lastLine = lines[lines.length - 1];
  const isSelected = lastLine !== undefined;

  const quantity = sumBy(lines, line => line.quantity);
  const quantityLabel =
    service.unit === 'item'
      ? `× ${quantity}`
      : format.quantity(quantity, service.unit);

  return (
    <View style={tw`flex-1 p-[5px]`}>
      <Card
        padded={false}
        selected={isSelected}
        onPress={() => lineEditor.addService(service)}
        style={tw`grow p-3`}>
        <View
          style={tw.style(
            'mb-2.5 h-10 w-10 items-center justify-center rounded-input',
            isSelected ? 'bg-card' : 'bg-primarySurface',
          )}>
          <Icon name={service.iconName} color="primaryText" />
        </View>
        <Text variant="subtitle" numberOfLines={2}>
          {service.name}
        </Text>
        <Text variant="small" color="secondaryText">
          {formatServiceSummary(
            service,
            getServicePrice(service, branch.id),
            format,
          )}
        </Text>
      </Card>
      {lastLine && (
        <Touchable
          aria-label={t('cashier.services.editLine', {
            name: service.name,
            quantity: quantityLabel,
          })}
          onPress={() => lineEditor.editLine(lastLine)}
          style={tw`absolute right-[5px] top-[9px] h-14 justify-center px-3`}>
          <View style={tw`rounded-full bg-primary px-2.5 py-1`}>
            <Text variant="small" weight="bold" color="onFill">
              {quantityLabel}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}
