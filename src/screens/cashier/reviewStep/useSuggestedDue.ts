import {calculateDue} from '@kilau/domain';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {toDueValues} from '../../../components';
import {useFormat} from '../../../context';
import {selectServiceById} from '../../../store/business/selectors';
import {useAppStore} from '../../../store/hooks';
import {getCurrentTime} from '../../../store/time/thunks';
import {useCashier} from '../CashierContext';

/**
 * Keeps the due date and time in step with the draft's services, until the
 * cashier edits them. A correction keeps what the customer was promised.
 */
export function useSuggestedDue() {
  const store = useAppStore();
  const {timeZone, today} = useFormat();
  const {form, correctedOrder} = useCashier();
  const lines = useWatch({control: form.control, name: 'lines'});

  useEffect(() => {
    const {dueDate, dueTime, suggestedDue} = form.getValues();
    const isEdited =
      dueDate !== suggestedDue.dueDate || dueTime !== suggestedDue.dueTime;
    if (correctedOrder || (isEdited && dueDate >= today)) {
      return;
    }
    const services = lines.flatMap(
      line => selectServiceById(store.getState(), line.serviceId) ?? [],
    );
    const due = toDueValues(
      calculateDue(services, store.dispatch(getCurrentTime()), timeZone),
      timeZone,
    );
    form.setValue('suggestedDue', due);
    form.setValue('dueDate', due.dueDate);
    form.setValue('dueTime', due.dueTime);
  }, [correctedOrder, form, lines, store, timeZone, today]);
}
