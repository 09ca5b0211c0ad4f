import {createAction} from '@reduxjs/toolkit';

import type {RecordUpdates} from '../../services/cache/recordKinds';
import type {OutboxEntry} from '../../services/outbox/Outbox';
import type {QuarantinedRecord} from '../../services/storage/Quarantine';

export interface DatabaseChange {
  updates: RecordUpdates;
  /** `updates` holds every record, and replaces the previous ones. */
  isReload: boolean;
  branchId: string | null;
  deviceCode: string | null;
  lastSyncedAt: string | null;
  entries: readonly OutboxEntry[];
  unsentCount: number;
  quarantinedRecords: readonly QuarantinedRecord[];
}

export const databaseChanged = createAction<DatabaseChange>(
  'records/databaseChanged',
);

export const timeChanged = createAction<string>('records/timeChanged');
