import type {Service} from '@kilau/domain';
import {listServices} from '../../services/repository';
import type {ExportContext} from '../context';
import {createTable, WIDE, type ColumnDefinition, type Table} from '../table';

/** The import accepts these column titles in both languages. */
export async function createServiceTable({
  read,
  text,
  branches,
}: ExportContext): Promise<Table> {
  const {columns} = text;
  const services = await read(listServices);
  const branchPriceColumns = branches
    .filter(branch =>
      services.some(service => findBranchPrice(service, branch.id) !== null),
    )
    .map((branch): ColumnDefinition<Service> => [
      `${columns.price} ${branch.branchCode} (${branch.name})`,
      service => findBranchPrice(service, branch.id),
    ]);
  return createTable(
    [services],
    [
      [columns.name, service => service.name, WIDE],
      [columns.unit, service => text.units[service.unit]],
      [columns.price, service => service.price],
      ...branchPriceColumns,
      [columns.minimumWeight, service => service.minimumQuantity],
      [columns.estimatedDays, service => service.estimatedDays],
      [columns.turnaroundHours, service => service.turnaroundHours],
      [columns.active, service => (service.active ? text.yes : text.no)],
      [columns.icon, service => service.iconName, WIDE],
    ],
  );
}

function findBranchPrice(service: Service, branchId: string): number | null {
  return (
    service.branchPrices.find(entry => entry.branchId === branchId)?.price ??
    null
  );
}
