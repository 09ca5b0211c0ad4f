import type {Clock} from '../../adapters/clock/Clock';
import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {getKeysWithPrefix, readJson} from '../storage/readJson';
import {tryWrite} from '../storage/StorageError';
import {type LogDetails, redactDetails} from './redactDetails';

export interface LogEntry {
  sequence: number;
  loggedAt: string;
  level: 'info' | 'warn' | 'error';
  /** A constant such as `sync_failed`. Variable data goes in `details`. */
  event: string;
  details: LogDetails;
}

const KEY_PREFIX = 'log/';
const MAX_ENTRY_COUNT = 300;

/** A ring buffer of diagnostics. With storage full, it continues in memory. */
export class Logger {
  private entries: readonly LogEntry[];

  constructor(
    private readonly storage: RecordStorage,
    private readonly clock: Clock,
  ) {
    this.entries = getKeysWithPrefix(storage, KEY_PREFIX)
      .flatMap(key => readJson<LogEntry>(storage, key) ?? [])
      .sort((first, second) => second.sequence - first.sequence);
  }

  info(event: string, details: LogDetails = {}) {
    this.append('info', event, details);
  }

  warn(event: string, details: LogDetails = {}) {
    this.append('warn', event, details);
  }

  error(event: string, details: LogDetails = {}) {
    this.append('error', event, details);
  }

  /** Newest first. */
  getEntries(): readonly LogEntry[] {
    return this.entries;
  }

  clear() {
    this.entries = [];
    tryWrite(() =>
      getKeysWithPrefix(this.storage, KEY_PREFIX).forEach(key =>
        this.storage.removeItem(key),
      ),
    );
  }

  private append(level: LogEntry['level'], event: string, details: LogDetails) {
    const entry: LogEntry = {
      sequence: (this.entries[0]?.sequence ?? 0) + 1,
      loggedAt: new Date(this.clock.getTime()).toISOString(),
      level,
      event,
      details: redactDetails(details),
    };
    this.entries = [entry].concat(this.entries.slice(0, MAX_ENTRY_COUNT - 1));
    const key = KEY_PREFIX + (entry.sequence % MAX_ENTRY_COUNT);
    tryWrite(() => this.storage.setItem(key, JSON.stringify(entry)));
  }
}
