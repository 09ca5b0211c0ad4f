import {
  createOrderLine,
  LIMITS,
  type OrderLine,
  type Service,
} from '@kilau/domain';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components';
import {
  selectCurrentBranch,
  selectServiceById,
} from '../../../store/business/selectors';
import type {OrderDraft} from '../../../store/draft/orderDraft';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../store/hooks';
import {createId} from '../../../store/outbox/thunks';

/** A line for the sheet to ask about. `line` is absent when it is new. */
export interface LineRequest {
  lineId: string;
  service: Service;
  line?: OrderLine;
}

/** Changes the draft's lines, and queues those that need a measurement. */
export function useLineEditor(form: UseFormReturn<OrderDraft>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const branchId = useAppSelector(selectCurrentBranch).id;
  const [requests, setRequests] = useState<LineRequest[]>([]);

  const findLine = (service: Service) =>
    form.getValues('lines').find(line => line.serviceId === service.id);

  function createRequest(service: Service, line?: OrderLine): LineRequest {
    return {lineId: line?.id ?? dispatch(createId()), service, line};
  }

  /** Each carpet is its own line; a weight is one line that can be changed. */
  function createMeasurementRequest(service: Service): LineRequest {
    return createRequest(
      service,
      service.unit === 'm2' ? undefined : findLine(service),
    );
  }

  function putLine(line: OrderLine) {
    const lines = form.getValues('lines');
    if (lines.some(({id}) => id === line.id)) {
      form.setValue(
        'lines',
        lines.map(existing => (existing.id === line.id ? line : existing)),
      );
    } else if (lines.length < LIMITS.orderLineCount) {
      form.setValue('lines', [...lines, line]);
    } else {
      showToast(
        t('cashier.services.lineLimit', {max: LIMITS.orderLineCount}),
        'danger',
      );
    }
  }

  function setItemCount(service: Service, itemCount: number) {
    const {lineId, line} = createRequest(service, findLine(service));
    const measurement = Math.min(itemCount, LIMITS.itemCount);
    putLine(
      createOrderLine({
        id: lineId,
        service,
        branchId,
        measurement,
        unitPrice: line?.unitPrice,
      }),
    );
  }

  return {
    requests,
    addService(service: Service) {
      if (service.unit === 'item') {
        setItemCount(service, (findLine(service)?.quantity ?? 0) + 1);
      } else {
        setRequests([createMeasurementRequest(service)]);
      }
    },
    repeatLines(lines: {service: Service; quantity: number}[]) {
      lines
        .filter(({service}) => service.unit === 'item')
        .forEach(({service, quantity}) => setItemCount(service, quantity));
      setRequests(
        lines
          .filter(({service}) => service.unit !== 'item')
          .map(({service}) => createMeasurementRequest(service)),
      );
    },
    editLine(line: OrderLine) {
      const service = selectServiceById(store.getState(), line.serviceId);
      setRequests(service ? [createRequest(service, line)] : []);
    },
    submitLine(line: OrderLine) {
      putLine(line);
      setRequests(requests.slice(1));
    },
    removeLine(lineId: string) {
      const lines = form.getValues('lines').filter(({id}) => id !== lineId);
      form.setValue('lines', lines);
      if (lines.length === 0) {
        form.setValue('step', 'services');
      }
      setRequests(requests.slice(1));
    },
    closeSheet: () => setRequests([]),
  };
}
