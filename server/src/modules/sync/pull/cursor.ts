import {createHash} from 'node:crypto';
import type {MemberTransaction} from '../../../database/database';

/** A position in the business's changes, which are sorted by version and id. */
export interface PullPosition {
  version: number;
  id: string;
  /**
   * Up to this version, a branch's records are older than the first pull's
   * window, and only its open or unsettled orders are sent.
   */
  windowVersion: number;
}

/** Sorts after every id of a version. */
export const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const CURSOR_PATTERN =
  /^(\w{12})\.(\d{1,15})\.(\d{1,15})(?:\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}))?$/;

/** Identifies the set of records that a cursor is a position in. */
export function getPullScope(
  {epoch, member}: MemberTransaction,
  branchId: string | undefined,
): string {
  return createHash('sha256')
    .update([epoch, member.businessId, member.branchId, branchId].join())
    .digest('hex')
    .slice(0, 12);
}

export function formatCursor(scope: string, position: PullPosition): string {
  const cursor = `${scope}.${position.windowVersion}.${position.version}`;
  return position.id === MAX_ID ? cursor : `${cursor}.${position.id}`;
}

/** Returns `null` for a cursor that is malformed or belongs to another scope. */
export function parseCursor(scope: string, cursor = ''): PullPosition | null {
  const [, cursorScope, windowVersion, version, id = MAX_ID] =
    CURSOR_PATTERN.exec(cursor) ?? [];
  return cursorScope === scope
    ? {version: Number(version), id, windowVersion: Number(windowVersion)}
    : null;
}
