import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {getKeysWithPrefix, readJson} from './readJson';

const ID_KEY = 'installation/id';
const DEVICE_CODE_PREFIX = 'installation/deviceCode/';
const ORDER_COUNTER_PREFIX = 'installation/orderCounter/';

/**
 * What makes this phone's order numbers unique. The values share one storage,
 * so they are lost only together, and they survive sign-out.
 */
export class Installation {
  constructor(
    private readonly storage: RecordStorage,
    private readonly createId: () => string,
  ) {}

  getId(): string {
    const storedId = readJson<string>(this.storage, ID_KEY);
    if (storedId !== undefined) {
      return storedId;
    }
    const id = this.createId();
    this.storage.setItem(ID_KEY, JSON.stringify(id));
    return id;
  }

  /** `null` until the server assigns one. The first device's code is empty. */
  getDeviceCode(businessId: string): string | null {
    const key = DEVICE_CODE_PREFIX + businessId;
    return readJson<string>(this.storage, key) ?? null;
  }

  setDeviceCode(businessId: string, deviceCode: string) {
    const key = DEVICE_CODE_PREFIX + businessId;
    this.storage.setItem(key, JSON.stringify(deviceCode));
  }

  getOrderCounter(branchId: string, date: string): number {
    return readJson<number>(this.storage, getCounterKey(branchId, date)) ?? 0;
  }

  setOrderCounter(branchId: string, date: string, counter: number) {
    this.storage.setItem(
      getCounterKey(branchId, date),
      JSON.stringify(counter),
    );
  }

  removeOrderCountersBefore(date: string) {
    getKeysWithPrefix(this.storage, ORDER_COUNTER_PREFIX)
      .filter(key => key < ORDER_COUNTER_PREFIX + date)
      .forEach(key => this.storage.removeItem(key));
  }
}

function getCounterKey(branchId: string, date: string) {
  return `${ORDER_COUNTER_PREFIX}${date}/${branchId}`;
}
