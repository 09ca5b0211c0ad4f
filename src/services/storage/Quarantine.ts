import type {Clock} from '../../adapters/clock/Clock';
import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import type {Logger} from '../logging/Logger';
import {getKeysWithPrefix, readJson} from './readJson';
import {tryWrite} from './StorageError';

export interface QuarantinedRecord {
  /** The storage key that held the unreadable value. */
  key: string;
  /** A `cache` record is downloaded again; an `outbox` entry cannot be. */
  source: 'cache' | 'outbox';
  quarantinedAt: string;
  /** What remains of an outbox entry, kept for manual recovery. */
  text: string | null;
}

const KEY_PREFIX = 'quarantine/';

/** Unreadable values, set aside so that they affect no other record. */
export class Quarantine {
  records: readonly QuarantinedRecord[];

  constructor(
    private readonly storage: RecordStorage,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {
    this.records = getKeysWithPrefix(storage, KEY_PREFIX).flatMap(
      key => readJson<QuarantinedRecord>(storage, key) ?? [],
    );
  }

  /** When storage is full, `key` stays and is reported again at the next start. */
  add(key: string, source: QuarantinedRecord['source']) {
    const record: QuarantinedRecord = {
      key,
      source,
      quarantinedAt: new Date(this.clock.getTime()).toISOString(),
      text: source === 'outbox' ? this.readText(key) : null,
    };
    this.records = [...this.records.filter(other => other.key !== key), record];
    this.logger.error('record_quarantined', {source, key});
    tryWrite(() => {
      this.storage.setItem(KEY_PREFIX + key, JSON.stringify(record));
      this.storage.removeItem(key);
    });
  }

  clear() {
    this.records.forEach(({key}) => this.storage.removeItem(KEY_PREFIX + key));
    this.records = [];
  }

  private readText(key: string) {
    try {
      return this.storage.getItem(key) ?? null;
    } catch {
      return null;
    }
  }
}
