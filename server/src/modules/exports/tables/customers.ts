import {formatPhoneCell} from '../formatPhoneCell';
import type {ExportContext} from '../context';
import {generateCustomerBatches} from '../repository';
import {createTable, WIDE, type Table} from '../table';

/** The import accepts these column titles in both languages. */
export function createCustomerTable({read, text}: ExportContext): Table {
  const {columns} = text;
  return createTable(generateCustomerBatches(read), [
    [columns.name, customer => customer.name, WIDE],
    [columns.phone, ({phone}) => formatPhoneCell(phone)],
    [columns.address, customer => customer.address, 2 * WIDE],
    [columns.note, customer => customer.note, WIDE],
    [columns.archived, customer => (customer.archived ? text.yes : text.no)],
  ]);
}
