import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components';
import {useFormat} from '../../../context';
import {useCashier} from '../CashierContext';
import {useDraftCustomerName} from '../useDraftCustomerName';
import {useDraftTotals} from '../useDraftTotals';

/** Leads back into a draft that already has lines. */
export function DraftCard() {
  const {t} = useTranslation();
  const format = useFormat();
  const {goToStep} = useCashier();
  const {lines, subtotal} = useDraftTotals().pricedOrder;
  const customerName = useDraftCustomerName();
  if (lines.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="file-document-edit-outline"
        tone="warning"
        title={t('cashier.draft.title')}
        subtitle={[
          customerName,
          t('cashier.serviceCount', {count: lines.length}),
          format.rupiah(subtotal),
        ].join(' · ')}
        onPress={() => goToStep('services')}
      />
    </ListGroup>
  );
}
