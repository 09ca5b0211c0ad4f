import {calculateExpectedCash} from '../drawer/shifts';
import {LIMITS} from '../limits';
import type {DrawerClosing} from '../types/cash';
import type {Mutation, MutationContext, RecordChanges} from '../types/mutation';
import {
  validateAmount,
  validateCount,
  validateNote,
} from '../validation/fields';
import {getBranchDate, requireBranchAccess} from './lookups';
import {assertCalculated, assertValid} from './rejection';

const EVENT_KINDS = {
  'drawer.open': 'open',
  'drawer.cashIn': 'cashIn',
  'drawer.cashOut': 'cashOut',
  'drawer.close': 'close',
} as const;

function assertValidClosing({
  openingFloat,
  expectedAmount,
  entries,
}: DrawerClosing): void {
  assertValid('closing.openingFloat', validateAmount(openingFloat));
  assertValid(
    'closing.entries',
    validateCount(entries.length, LIMITS.drawerEntryCount),
  );
  for (const entry of entries) {
    assertValid(
      'closing.entries.amount',
      validateAmount(Math.abs(entry.amount)),
    );
  }
  assertCalculated(
    'closing.expectedAmount',
    expectedAmount,
    calculateExpectedCash(openingFloat, entries),
  );
}

/** Appends to the drawer log, whatever state the drawer is in. */
export function appendDrawerEvent(
  mutation: Mutation<keyof typeof EVENT_KINDS>,
  context: MutationContext,
): Partial<RecordChanges> {
  const {id, memberId, occurredAt} = mutation;
  if (context.getDrawerEvent(id)) {
    return {};
  }
  const {branchId, amount, note} = mutation.payload;
  const kind = EVENT_KINDS[mutation.type];
  const closing =
    mutation.type === 'drawer.close' ? mutation.payload.closing : null;
  requireBranchAccess(context, branchId);
  assertValid(
    'amount',
    validateAmount(amount, kind === 'open' || kind === 'close' ? 0 : 1),
  );
  assertValid('note', validateNote(note));
  if (closing) {
    assertValidClosing(closing);
  }
  const event = {
    id,
    version: 0,
    branchId,
    kind,
    amount,
    note,
    closing,
    createdBy: memberId,
    createdAt: occurredAt,
    businessDate: getBranchDate(context, branchId, occurredAt),
  };
  return {drawerEvents: [event]};
}
