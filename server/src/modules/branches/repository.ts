import type {Branch} from '@kilau/domain';
import type {Insertable} from 'kysely';
import type {Transaction} from '../../database/connection';
import type {MemberTransaction} from '../../database/database';
import type {Tables} from '../../database/tables';
import {ApiError} from '../../errors';

export const BRANCH_COLUMNS = [
  'id',
  'version',
  'name',
  'branchCode',
  'address',
  'phone',
  'timeZone',
  'active',
] as const satisfies (keyof Branch)[];

export function listBranches({query}: Transaction): Promise<Branch[]> {
  return query
    .selectFrom('branches')
    .select(BRANCH_COLUMNS)
    .orderBy('name')
    .execute();
}

export function createBranchNotFoundError(branchId: string) {
  return new ApiError(404, 'branch_not_found', `No branch has id ${branchId}.`);
}

export function getBranch(
  {query}: Transaction,
  branchId: string,
): Promise<Branch> {
  return query
    .selectFrom('branches')
    .select(BRANCH_COLUMNS)
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(() => createBranchNotFoundError(branchId));
}

export async function assertActiveBranch(
  transaction: Transaction,
  branchId: string,
): Promise<void> {
  const branch = await getBranch(transaction, branchId);
  if (!branch.active) {
    throw new ApiError(
      409,
      'branch_inactive',
      `Branch ${branchId} is inactive.`,
    );
  }
}

/** Branches are never deleted, so a `branchCode` is never issued twice. */
export async function insertBranch(
  transaction: Transaction,
  fields: Omit<Insertable<Tables['branches']>, 'branchCode'>,
): Promise<Branch> {
  const branches = await listBranches(transaction);
  return transaction.query
    .insertInto('branches')
    .values({...fields, branchCode: `BR${branches.length + 1}`})
    .returning(BRANCH_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateBranch(
  transaction: MemberTransaction,
  branchId: string,
  changes: Partial<Omit<Branch, 'id' | 'version' | 'branchCode'>>,
): Promise<Branch> {
  const branch = await transaction.query
    .updateTable('branches')
    .set({...changes, version: transaction.version})
    .where('id', '=', branchId)
    .returning(BRANCH_COLUMNS)
    .executeTakeFirstOrThrow(() => createBranchNotFoundError(branchId));

  const branches = await listBranches(transaction);
  if (!branches.some(({active}) => active)) {
    throw new ApiError(
      409,
      'last_active_branch',
      'A business needs at least one active branch.',
    );
  }
  return branch;
}
