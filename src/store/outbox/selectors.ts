import {createSelector} from '@reduxjs/toolkit';

import {
  getAffectedIds,
  getEntryWithDependants,
} from '../../services/outbox/dependencies';
import {getCombinedAmount} from '../../services/outbox/getCombinedAmount';
import type {OutboxEntry} from '../../services/outbox/Outbox';
import type {RootState} from '../types';

export type RecordSyncState = 'synced' | OutboxEntry['syncState'];

/** The entries that the current member can upload, oldest first. */
export const selectOutboxEntries = (state: RootState) => state.outbox.entries;

const selectFailedEntries = createSelector([selectOutboxEntries], entries =>
  entries.filter(entry => entry.syncState === 'failed'),
);

export const selectFailedCount = (state: RootState) =>
  selectFailedEntries(state).length;

export const selectPendingCount = (state: RootState) =>
  state.outbox.entries.length - selectFailedCount(state);

/** Every entry on the phone, whoever can upload it. */
export const selectUnsentCount = (state: RootState) => state.outbox.unsentCount;

/** The hidden entries, which wait for a member of another branch or business. */
export const selectWaitingCount = (state: RootState) =>
  state.outbox.unsentCount - state.outbox.entries.length;

export const selectQuarantinedRecords = (state: RootState) =>
  state.outbox.quarantinedRecords;

const selectSyncStatesById = createSelector([selectOutboxEntries], entries => {
  const syncStates = new Map<string, RecordSyncState>();
  entries.forEach(({mutation, syncState}) =>
    getAffectedIds(mutation).forEach(id => {
      if (syncState === 'failed' || !syncStates.has(id)) {
        syncStates.set(id, syncState);
      }
    }),
  );
  return syncStates;
});

/** `id` is that of a mutation, or of any record that one creates or changes. */
export const selectRecordSyncState = (
  state: RootState,
  id: string,
): RecordSyncState => selectSyncStatesById(state).get(id) ?? 'synced';

export const selectOrderFailedEntries = createSelector(
  [selectFailedEntries, (_state: RootState, orderId: string) => orderId],
  (entries, orderId) =>
    entries.filter(({mutation}) => getAffectedIds(mutation).includes(orderId)),
);

/** What discarding the entry `mutationId` would remove, and its combined amount. */
export const selectDiscardPlan = createSelector(
  [selectOutboxEntries, (_state: RootState, mutationId: string) => mutationId],
  (allEntries, mutationId) => {
    const root = allEntries.find(entry => entry.mutation.id === mutationId);
    const entries = root ? getEntryWithDependants(allEntries, root) : [];
    const amount = getCombinedAmount(entries.map(entry => entry.mutation));
    return {entries, amount};
  },
);
