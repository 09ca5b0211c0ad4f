import type {Service} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, Row, SwipeRow, useToast} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {formatServiceSummary} from '../../utils/serviceText';
import {useServiceActions} from './useServiceActions';

interface ServiceRowProps {
  service: Service;
  onDelete: (service: Service) => void;
}

export function ServiceRow({service, onDelete}: ServiceRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {updateService} = useServiceActions();
  const {id, active, minimumQuantity, branchPrices} = service;

  async function handleToggle() {
    try {
      await updateService(id, {active: !active});
      showToast(t(active ? 'catalog.deactivated' : 'catalog.activated'));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  const badgeLabels = [
    !active && t('common.inactive'),
    minimumQuantity !== null &&
      t('catalog.minimumBadge', {
        weight: format.quantity(minimumQuantity, 'kg'),
      }),
    branchPrices.length > 0 &&
      t('catalog.branchPriceCount', {count: branchPrices.length}),
  ].filter(label => label !== false);

  return (
    <SwipeRow
      itemKey={id}
      variant="row"
      actions={[
        {
          label: t(active ? 'catalog.deactivate' : 'catalog.activate'),
          icon: active ? 'eye-off-outline' : 'eye-outline',
          tone: 'primary',
          onPress: handleToggle,
        },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          tone: 'danger',
          onPress: () => onDelete(service),
        },
      ]}>
      <ListRow
        icon={service.iconName}
        tone={active ? 'primary' : 'neutral'}
        title={service.name}
        titleColor={active ? 'text' : 'secondaryText'}
        subtitle={formatServiceSummary(service, service.price, format)}
        onPress={() => navigation.navigate('ServiceForm', {serviceId: id})}>
        {badgeLabels.length > 0 && (
          <Row style={tw`flex-wrap gap-1.5 pt-1.5`}>
            {badgeLabels.map(label => (
              <Badge key={label} label={label} />
            ))}
          </Row>
        )}
      </ListRow>
    </SwipeRow>
  );
}
