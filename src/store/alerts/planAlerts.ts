import {
  addDays,
  countDaysBetween,
  getBusinessDate,
  getLaterStatuses,
  HOUR_MILLISECONDS,
  toTimestamp,
  type Order,
  type TimeZone,
} from '@kilau/domain';

import type {OutboxEntry} from '../../services/outbox/Outbox';

type AlertKind = 'due' | 'unsent';

export interface PlannedAlert {
  id: string;
  kind: AlertKind;
  /** Orders or records. Zero cancels the alert. */
  count: number;
  /** Milliseconds since the epoch. */
  fireAt: number;
}

const DUE_ALERT_TIME = '08:00';
const DUE_ALERT_DAY_COUNT = 7;

/**
 * One alert for each morning of the coming week, so that they fire while the app
 * stays closed. A weekday keeps its id, so none is orphaned by a restart.
 */
export function planDueAlerts(
  orders: readonly Order[],
  now: number,
  timeZone: TimeZone,
): PlannedAlert[] {
  const today = getBusinessDate(now, timeZone);
  const unfinishedOrders = orders.filter(({status}) =>
    getLaterStatuses(status).includes('done'),
  );
  return Array.from({length: DUE_ALERT_DAY_COUNT}, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return {
      id: `due/${countDaysBetween('1970-01-01', date) % DUE_ALERT_DAY_COUNT}`,
      kind: 'due',
      count: unfinishedOrders.filter(({dueDate}) => dueDate === date).length,
      fireAt: Date.parse(toTimestamp(date, DUE_ALERT_TIME, timeZone)),
    };
  });
}

/** Fires when the oldest of `entries`, which are in sequence, is an hour old. */
export function planUnsentAlert(entries: readonly OutboxEntry[]): PlannedAlert {
  const [oldestEntry] = entries;
  return {
    id: 'unsent',
    kind: 'unsent',
    count: entries.length,
    fireAt: oldestEntry
      ? Date.parse(oldestEntry.mutation.occurredAt) + HOUR_MILLISECONDS
      : 0,
  };
}
