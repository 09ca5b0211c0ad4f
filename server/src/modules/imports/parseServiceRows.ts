import {getServiceKey} from './importServices';
import {parseRows, type ParsedTable} from './parseRows';
import type {ImportTable} from './readTable';
import {RowError} from './rowError';
import {
  parseService,
  type ImportedService,
  type PricedBranch,
} from './serviceColumns';

const SMALLEST_COIN_VALUE = 100;
const MIN_PRICE_WITH_THOUSANDS = 1_000;

/**
 * An English spreadsheet stores a typed `7.000` as 7, and `125.000` as 125. A
 * price below the smallest coin shows that the file's prices lost their thousands.
 */
export function parseServiceRows(
  table: ImportTable,
  branches: PricedBranch[],
): ParsedTable<ImportedService> {
  const parsedTable = parseWithMinPrice(table, branches, SMALLEST_COIN_VALUE);
  return parsedTable.errors.some(error => error.errorCode === 'price_too_low')
    ? parseWithMinPrice(table, branches, MIN_PRICE_WITH_THOUSANDS)
    : parsedTable;
}

function parseWithMinPrice(
  table: ImportTable,
  branches: PricedBranch[],
  minPrice: number,
): ParsedTable<ImportedService> {
  const pricesByKey = new Map<string, number>();
  return parseRows(table, readCell => {
    const service = parseService(readCell, branches);
    for (const {price} of [service, ...service.branchPrices]) {
      if (price > 0 && price < minPrice) {
        throw new RowError('price_too_low', String(price));
      }
    }
    // Price lists repeat a name for its regular and its express price.
    const key = getServiceKey(service);
    if ((pricesByKey.get(key) ?? service.price) !== service.price) {
      throw new RowError('conflicting_price', service.name);
    }
    pricesByKey.set(key, service.price);
    return service;
  });
}
