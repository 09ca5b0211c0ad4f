import {useWatch} from 'react-hook-form';
import {selectCustomerById} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {useCashier} from './CashierContext';

/** The name of the draft's customer, or '' before one is chosen. */
export function useDraftCustomerName(): string {
  const {form} = useCashier();
  const customerId = useWatch({control: form.control, name: 'customerId'});
  return useAppSelector(
    state => (customerId && selectCustomerById(state, customerId)?.name) ?? '',
  );
}
