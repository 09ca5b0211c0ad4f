import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {readJson} from '../storage/readJson';
import {tryWrite, wrapStorageErrors} from '../storage/StorageError';

const STORAGE_KEY = 'printing/printedOrderIds';
const MAX_ORDER_COUNT = 2_000;

function loadOrderIds(storage: RecordStorage): string[] {
  return readJson<string[]>(storage, STORAGE_KEY) ?? [];
}

/** Whether this phone has printed the order's receipt, so that the next one is a copy. */
export function hasPrintedReceipt(
  storage: RecordStorage,
  orderId: string,
): boolean {
  return loadOrderIds(storage).includes(orderId);
}

/** A failed write is tolerated: the receipt is already on paper. */
export function recordPrintedReceipt(
  storage: RecordStorage,
  orderId: string,
): void {
  const otherIds = loadOrderIds(storage).filter(id => id !== orderId);
  const orderIds = [orderId, ...otherIds].slice(0, MAX_ORDER_COUNT);
  tryWrite(() =>
    wrapStorageErrors(storage).setItem(STORAGE_KEY, JSON.stringify(orderIds)),
  );
}
