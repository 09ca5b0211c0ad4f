import {getLaterStatuses, type Order} from '@kilau/domain';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheet, useToast} from '../../../components';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import {useAppStore} from '../../../store/hooks';
import {selectIsMessageOffered} from '../../../store/messages/selectors';
import {changeStatuses} from '../../../store/orderStatus/thunks';
import {selectRecentRacks} from '../../../store/racks/selectors';
import type {AdvanceStatus} from './advanceStatuses';
import {FollowUpSheet} from './FollowUpSheet';
import {HandoverSheet} from './HandoverSheet';

/**
 * Changes the status of one or more orders, with the handover confirmation
 * before it and the rack and message after it. Render `statusSheets`.
 */
export function useStatusFlow() {
  const {t} = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [handoverSheet, openHandoverSheet] = useSheet(HandoverSheet);
  const [followUpSheet, openFollowUpSheet] = useSheet(FollowUpSheet);

  const showFollowUp = useCallback(
    (orders: readonly Order[], status: AdvanceStatus | 'void') => {
      const state = store.getState();
      const offeredOrderIds = orders
        .filter(order => selectIsMessageOffered(state, order, status))
        .map(order => order.id);
      // A shop that uses neither racks nor messages gets no extra tap.
      const asksForRack =
        status === 'done' && selectRecentRacks(state).length > 0;
      if (asksForRack || offeredOrderIds.length > 0) {
        openFollowUpSheet({
          orderIds: orders.map(order => order.id),
          offeredOrderIds,
          status,
        });
      } else {
        showToast(t(`orders.statusChanged.${status}`, {count: orders.length}));
      }
    },
    [openFollowUpSheet, showToast, store, t],
  );

  /** Skips the orders that have already reached `toStatus`. */
  const advanceOrders = useCallback(
    (
      candidates: readonly Order[],
      toStatus: AdvanceStatus,
      onAdvanced?: () => void,
    ) => {
      const orders = candidates.filter(order =>
        getLaterStatuses(order.status).includes(toStatus),
      );

      function handleAdvanced() {
        onAdvanced?.();
        showFollowUp(orders, toStatus);
      }

      if (toStatus === 'delivered') {
        openHandoverSheet({
          orderIds: orders.map(order => order.id),
          onHandedOver: handleAdvanced,
        });
        return;
      }
      const errorCode = store.dispatch(changeStatuses(orders, {toStatus}));
      if (errorCode) {
        showToast(getErrorMessage(errorCode), 'danger');
      } else {
        handleAdvanced();
      }
    },
    [getErrorMessage, openHandoverSheet, showFollowUp, showToast, store],
  );

  return {
    advanceOrders,
    showFollowUp,
    statusSheets: (
      <>
        {handoverSheet}
        {followUpSheet}
      </>
    ),
  };
}
