import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, Icon, Text} from '../../../components';
import {useTheme} from '../../../context';
import {selectActiveServices} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectCustomerOrders} from '../../../store/orders/selectors';
import {useCashier} from '../CashierContext';

/** Offers the services of the customer's last order that are still on sale. */
export function RepeatBar() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {form, correctedOrder, lineEditor} = useCashier();
  const customerId = useWatch({control: form.control, name: 'customerId'});
  const services = useAppSelector(selectActiveServices);
  const lastOrder = useAppSelector(state =>
    customerId === null
      ? undefined
      : selectCustomerOrders(state, customerId).find(
          order => order.status !== 'void',
        ),
  );
  const repeatedLines = (lastOrder?.lines ?? []).flatMap(line => {
    const service = services.find(
      ({id, unit}) => id === line.serviceId && unit === line.unit,
    );
    return service ? [{service, quantity: line.quantity}] : [];
  });
  if (correctedOrder || repeatedLines.length === 0) {
    return null;
  }

  return (
    <Card
      padded={false}
      onPress={() => lineEditor.repeatLines(repeatedLines)}
      style={tw`m-[5px] min-h-12 flex-row items-center gap-2.5 px-3.5 py-2`}>
      <Icon name="history" size={20} color="primaryText" />
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        style={tw`flex-1`}>
        <Text variant="label">{t('cashier.services.lastOrder')}</Text>
        {'  '}
        {[...new Set(repeatedLines.map(({service}) => service.name))].join(
          ', ',
        )}
      </Text>
      <Text variant="label" weight="bold" color="primaryText">
        {t('cashier.services.repeat')}
      </Text>
    </Card>
  );
}
