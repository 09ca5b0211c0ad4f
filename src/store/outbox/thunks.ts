import {
  getBusinessDate,
  type Mutation,
  type MutationErrorCode,
  type MutationPayloads,
  type MutationType,
  type OrderInput,
  type PaymentInput,
} from '@kilau/domain';

import {createTrackingToken} from '../../services/random';
import {tryWrite} from '../../services/storage/StorageError';
import {selectAllOrders, selectOrderById} from '../orders/selectors';
import {publishDatabase} from '../records/publishDatabase';
import {selectIsOwner, selectOptionalMember} from '../session/selectors';
import {mutationSaved, syncRequested} from '../sync/slice';
import type {AppThunk} from '../types';
import {getNextOrderNumber} from './getNextOrderNumber';
import {selectDiscardPlan, selectOutboxEntries} from './selectors';

export type SaveResult =
  | {saved: true; id: string}
  | {saved: false; errorCode: MutationErrorCode | 'storage_failed'};

/** Saving the same `id` again has no second effect. It defaults to a new one. */
export type MutationInput = {
  [Type in MutationType]: {
    id?: string;
    type: Type;
    payload: MutationPayloads[Type];
  };
}[MutationType];

/** An order without the fields that saving assigns. */
export type NewOrder = Omit<
  OrderInput,
  'orderNumber' | 'trackingToken' | 'branchId'
>;

export const createId =
  (): AppThunk<string> => (_dispatch, _getState, services) =>
    services.createId();

/** `beforeSave` runs only for a valid mutation, and may write to storage. */
const appendMutation =
  (
    input: MutationInput & {id: string; occurredAt: string},
    beforeSave?: () => void,
  ): AppThunk<SaveResult> =>
  (dispatch, getState, {database, outbox, logger}) => {
    const member = selectOptionalMember(getState());
    if (database === null || member === null) {
      return {saved: false, errorCode: 'forbidden'};
    }
    if (outbox.has(input.id)) {
      return {saved: true, id: input.id};
    }
    const mutation: Mutation = {...input, memberId: member.id};
    const writeEntry = () => {
      beforeSave?.();
      database.save(mutation);
    };
    const errorCode =
      database.validate(mutation, member) ??
      (tryWrite(writeEntry) ? null : 'storage_failed');
    if (errorCode !== null) {
      logger.error('save_failed', {type: mutation.type, code: errorCode});
      return {saved: false, errorCode};
    }
    dispatch(publishDatabase());
    dispatch(mutationSaved());
    return {saved: true, id: mutation.id};
  };

/** Synchronous, and the same online and offline: a saga uploads it afterwards. */
export const saveMutation =
  (input: MutationInput): AppThunk<SaveResult> =>
  (dispatch, _getState, services) =>
    dispatch(
      appendMutation({
        ...input,
        id: input.id ?? services.createId(),
        occurredAt: services.businessClock.createMutationTimestamp(),
      }),
    );

const saveNumberedOrder =
  (
    id: string,
    order: NewOrder,
    createInput: (order: OrderInput) => MutationInput,
  ): AppThunk<SaveResult> =>
  (dispatch, getState, {adapters, businessClock, installation}) => {
    const {branch, deviceCode} = getState().records;
    if (branch === null || deviceCode === null) {
      return {saved: false, errorCode: 'branch_not_found'};
    }
    if (selectOrderById(getState(), id) !== undefined) {
      return {saved: true, id};
    }
    const occurredAt = businessClock.createMutationTimestamp();
    const businessDate = getBusinessDate(occurredAt, branch.timeZone);
    const {sequenceNumber, orderNumber} = getNextOrderNumber(
      selectAllOrders(getState()),
      {
        branchCode: branch.branchCode,
        businessDate,
        deviceCode,
        sequenceNumber: installation.getOrderCounter(branch.id, businessDate),
      },
    );
    const input = createInput({
      ...order,
      branchId: branch.id,
      orderNumber,
      trackingToken: createTrackingToken(adapters.randomSource),
    });
    // The counter goes first: a kill between the writes skips a number, where
    // the reverse would repeat one.
    return dispatch(
      appendMutation({...input, id, occurredAt}, () =>
        installation.setOrderCounter(branch.id, businessDate, sequenceNumber),
      ),
    );
  };

export const saveOrder = (input: {
  id: string;
  order: NewOrder;
  payment: PaymentInput | null;
}) =>
  saveNumberedOrder(input.id, input.order, order => ({
    type: 'order.create',
    payload: {...order, payment: input.payment},
  }));

/** Voids `orderId`. `id` becomes the id of its replacement. */
export const saveOrderCorrection = (input: {
  id: string;
  orderId: string;
  reason: string;
  order: NewOrder;
}) =>
  saveNumberedOrder(input.id, input.order, replacement => ({
    type: 'order.correct',
    payload: {orderId: input.orderId, reason: input.reason, replacement},
  }));

/** Retries every failed entry by default. Returns false if storage failed. */
export const retryEntries =
  (mutationIds?: readonly string[]): AppThunk<boolean> =>
  (dispatch, getState, {outbox}) => {
    const entries = selectOutboxEntries(getState()).filter(
      ({syncState, mutation}) =>
        syncState === 'failed' && (mutationIds?.includes(mutation.id) ?? true),
    );
    const isWritten = tryWrite(() =>
      entries.forEach(entry => outbox.markPending(entry)),
    );
    dispatch(publishDatabase());
    dispatch(syncRequested());
    return isWritten;
  };

/** Lets an owner discard a failed entry with its dependants. False if it remains. */
export const discardEntry =
  (mutationId: string): AppThunk<boolean> =>
  (dispatch, getState, {database, logger}) => {
    const {entries, amount} = selectDiscardPlan(getState(), mutationId);
    if (!selectIsOwner(getState()) || entries[0]?.syncState !== 'failed') {
      return false;
    }
    // Dependants go first, so that a kill leaves none without its dependency.
    const isWritten = tryWrite(() =>
      [...entries].reverse().forEach(entry => database?.removeEntry(entry)),
    );
    logger.warn('entries_discarded', {entryCount: entries.length, amount});
    dispatch(publishDatabase());
    return isWritten;
  };

export const dismissQuarantinedRecords =
  (): AppThunk<boolean> =>
  (dispatch, _getState, {quarantine}) => {
    const isWritten = tryWrite(() => quarantine.clear());
    dispatch(publishDatabase());
    return isWritten;
  };
