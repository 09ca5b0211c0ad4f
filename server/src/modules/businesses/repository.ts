import type {Business} from '@kilau/domain';
import {sql} from 'kysely';
import type {Transaction} from '../../database/connection';
import type {MemberTransaction} from '../../database/database';

export const BUSINESS_COLUMNS = [
  'id',
  'version',
  'name',
  'language',
  'roundingMode',
  'roundingMultiple',
  'receiptHeader',
  'receiptFooter',
  'fragrances',
  'employeesCanCorrectOrders',
] as const satisfies (keyof Business)[];

/** Gives a guest transaction the rows of one business. */
export async function enterBusiness(
  {query}: Transaction,
  businessId: string,
): Promise<void> {
  await sql`SELECT set_config('kilau.business_id', ${businessId}, true)`.execute(
    query,
  );
}

/** Does for a guest transaction what `write` mode does for a member's. */
export async function incrementVersion({query}: Transaction): Promise<number> {
  const {version} = await query
    .selectNoFrom(sql<number>`increment_version()`.as('version'))
    .executeTakeFirstOrThrow();
  return version;
}

/** Row-level security leaves only the current business. */
export function getBusiness({query}: Transaction): Promise<Business> {
  return query
    .selectFrom('businesses')
    .select(BUSINESS_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateBusiness(
  {query, member, version}: MemberTransaction,
  changes: Partial<Omit<Business, 'id' | 'version'>>,
): Promise<Business> {
  return query
    .updateTable('businesses')
    .set({...changes, version})
    .where('id', '=', member.businessId)
    .returning(BUSINESS_COLUMNS)
    .executeTakeFirstOrThrow();
}
