import {sumBy} from '../money/arithmetic';
import {compareText} from '../text/compare';
import type {CashEntry, DrawerClosing, DrawerEvent} from '../types/cash';
import type {DatedCashEntry} from './cashEntries';

export type DrawerCloseEvent = DrawerEvent & {closing: DrawerClosing};

export interface DrawerShift {
  opening: DrawerEvent;
  /** Openings made on other phones while the shift was open. Their floats are ignored. */
  joinedOpenings: DrawerEvent[];
  /** The earliest close, or `null` while the shift is open. */
  close: DrawerCloseEvent | null;
  /** Further closes of the same shift, made on other phones. */
  laterCloses: DrawerCloseEvent[];
  /** All entries of an open shift, or the late entries of a closed one. */
  uncountedEntries: DatedCashEntry[];
}

export function calculateExpectedCash(
  openingFloat: number,
  entries: readonly CashEntry[],
): number {
  return openingFloat + sumBy(entries, entry => entry.amount);
}

/** Counted less expected cash: negative when the drawer is short. */
export function getDrawerDifference(close: DrawerCloseEvent): number {
  return close.amount - close.closing.expectedAmount;
}

/** The `closing` that records an open shift's entries as counted. */
export function createDrawerClosing({
  opening,
  uncountedEntries,
}: DrawerShift): DrawerClosing {
  return {
    openingId: opening.id,
    openingFloat: opening.amount,
    expectedAmount: calculateExpectedCash(opening.amount, uncountedEntries),
    entries: uncountedEntries.map(({id, kind, amount}) => ({id, kind, amount})),
  };
}

function isCloseEvent(event: DrawerEvent): event is DrawerCloseEvent {
  return event.closing !== null;
}

function compareEvents(a: DrawerEvent, b: DrawerEvent): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

function groupEventsIntoShifts(events: readonly DrawerEvent[]): DrawerShift[] {
  const closes = events.filter(isCloseEvent).sort(compareEvents);
  const findCloses = (openings: DrawerEvent[]) =>
    closes.filter(close =>
      openings.some(({id}) => id === close.closing.openingId),
    );
  const isClosed = (opening: DrawerEvent) => findCloses([opening]).length > 0;
  // The server caps a fast clock's times, so a close and a reopening can tie.
  const openings = events
    .filter(event => event.kind === 'open')
    .sort(
      (a, b) =>
        compareText(a.createdAt, b.createdAt) ||
        Number(isClosed(b)) - Number(isClosed(a)) ||
        compareText(a.id, b.id),
    );

  const shifts: DrawerShift[] = [];
  for (const opening of openings) {
    let shift = shifts[shifts.length - 1];
    if (shift && (!shift.close || opening.createdAt < shift.close.createdAt)) {
      shift.joinedOpenings.push(opening);
    } else {
      shift = {
        opening,
        joinedOpenings: [],
        close: null,
        laterCloses: [],
        uncountedEntries: [],
      };
      shifts.push(shift);
    }
    const [close = null, ...laterCloses] = findCloses([
      shift.opening,
      ...shift.joinedOpenings,
    ]);
    shift.close = close;
    shift.laterCloses = laterCloses;
  }
  return shifts;
}

/**
 * Derives one branch's shifts from its drawer log, latest first. Only the first
 * can be open. Cash that moved while the drawer was closed is in no shift.
 */
export function getDrawerShifts(
  events: readonly DrawerEvent[],
  entries: readonly DatedCashEntry[],
): DrawerShift[] {
  const shifts = groupEventsIntoShifts(events).reverse();
  const countedIds = new Set(
    shifts.flatMap(
      shift => shift.close?.closing.entries.map(({id}) => id) ?? [],
    ),
  );
  for (const entry of entries.filter(({id}) => !countedIds.has(id))) {
    const shift = shifts.find(
      ({opening}) => opening.createdAt <= entry.occurredAt,
    );
    if (shift && (!shift.close || entry.occurredAt <= shift.close.createdAt)) {
      shift.uncountedEntries.push(entry);
    }
  }
  return shifts;
}
