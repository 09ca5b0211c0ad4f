import type {Service, Unit} from '@kilau/domain';
import type {MemberTransaction} from '../../database/database';
import {ApiError} from '../../errors';
import {getBranch} from '../branches/repository';
import {
  getService,
  insertServices,
  isServiceUsed,
  updateService,
} from './repository';
import type {NewService, ServiceChanges} from './schemas';

/** The checks that need more than one field of the request. */
async function assertConsistent(
  transaction: MemberTransaction,
  unit: Unit,
  {minimumQuantity, branchPrices = []}: ServiceChanges,
): Promise<void> {
  if (minimumQuantity && unit !== 'kg') {
    throw new ApiError(
      400,
      'invalid_request',
      `minimumQuantity requires unit kg, not ${unit}.`,
    );
  }
  for (const {branchId} of branchPrices) {
    await getBranch(transaction, branchId);
  }
}

export async function createServices(
  transaction: MemberTransaction,
  services: NewService[],
): Promise<Service[]> {
  for (const service of services) {
    await assertConsistent(transaction, service.unit, service);
  }
  return insertServices(transaction, services);
}

export async function changeService(
  transaction: MemberTransaction,
  serviceId: string,
  changes: ServiceChanges,
): Promise<Service> {
  const service = await getService(transaction, serviceId);
  const unit = changes.unit ?? service.unit;
  await assertConsistent(transaction, unit, changes);
  return updateService(transaction, serviceId, {
    ...changes,
    ...(unit !== 'kg' && {minimumQuantity: null}),
  });
}

/** A used service is only deactivated; an unused one becomes a tombstone. */
export async function deleteService(
  transaction: MemberTransaction,
  serviceId: string,
): Promise<Service> {
  await getService(transaction, serviceId);
  const isUsed = await isServiceUsed(transaction, serviceId);
  return updateService(transaction, serviceId, {
    active: false,
    deleted: !isUsed,
  });
}
