import type {Business} from '@kilau/domain';
import {sql} from 'kysely';
import type {Transaction} from '../../database/connection';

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
