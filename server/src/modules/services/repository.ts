import type {Service, ServiceIconName, Unit} from '@kilau/domain';
import type {MemberTransaction} from '../../database/database';
import {ApiError} from '../../errors';
import type {NewService, ServiceChanges} from './schemas';

export const SERVICE_COLUMNS = [
  'id',
  'version',
  'name',
  'unit',
  'price',
  'branchPrices',
  'minimumQuantity',
  'estimatedDays',
  'turnaroundHours',
  'iconName',
  'active',
  'deleted',
] as const satisfies (keyof Service)[];

const DEFAULT_ICON_NAMES: Record<Unit, ServiceIconName> = {
  kg: 'washing-machine',
  item: 'tshirt-crew-outline',
  m2: 'rug',
};

function selectServices({query}: MemberTransaction) {
  return query
    .selectFrom('services')
    .select(SERVICE_COLUMNS)
    .where('deleted', '=', false);
}

export function listServices(
  transaction: MemberTransaction,
): Promise<Service[]> {
  return selectServices(transaction).orderBy('name').execute();
}

export function getService(
  transaction: MemberTransaction,
  serviceId: string,
): Promise<Service> {
  return selectServices(transaction)
    .where('id', '=', serviceId)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          404,
          'service_not_found',
          `No service has id ${serviceId}.`,
        ),
    );
}

export function insertServices(
  {query, member, version}: MemberTransaction,
  services: NewService[],
): Promise<Service[]> {
  const rows = services.map(service => ({
    ...service,
    businessId: member.businessId,
    version,
    branchPrices: JSON.stringify(service.branchPrices ?? []),
    iconName: service.iconName ?? DEFAULT_ICON_NAMES[service.unit],
  }));
  return query
    .insertInto('services')
    .values(rows)
    .returning(SERVICE_COLUMNS)
    .execute();
}

export function updateService(
  {query, version}: MemberTransaction,
  serviceId: string,
  {branchPrices, ...changes}: ServiceChanges & {deleted?: boolean},
): Promise<Service> {
  return query
    .updateTable('services')
    .set({
      ...changes,
      version,
      branchPrices: branchPrices && JSON.stringify(branchPrices),
    })
    .where('id', '=', serviceId)
    .returning(SERVICE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function isServiceUsed(
  {query}: MemberTransaction,
  serviceId: string,
): Promise<boolean> {
  const line = await query
    .selectFrom('orderLines')
    .select('serviceId')
    .where('serviceId', '=', serviceId)
    .limit(1)
    .executeTakeFirst();
  return line !== undefined;
}
