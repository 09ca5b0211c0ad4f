import type {Clock} from '../../adapters/clock/Clock';
import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {readJson} from '../storage/readJson';

const SERVER_TIME_KEY = 'installation/serverTime';

/** The phone's clock, except that it is never before the last `serverTime`. */
export class BusinessClock {
  private minimumTime: number;
  private measuredSkewMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly storage: RecordStorage,
  ) {
    this.minimumTime = readJson<number>(storage, SERVER_TIME_KEY) ?? 0;
  }

  getTimestamp(): string {
    const time = Math.max(this.clock.getTime(), this.minimumTime);
    return new Date(time).toISOString();
  }

  /**
   * While the phone's clock is behind, each call advances the time by 1 ms, so
   * that records which are sorted by time keep their sequence.
   */
  createMutationTimestamp(): string {
    if (this.clock.getTime() < this.minimumTime) {
      this.minimumTime += 1;
    }
    return this.getTimestamp();
  }

  /**
   * How far the phone's clock is ahead of the server's. Time only advances after
   * the last `serverTime`, so a clock that was set back shows offline too.
   */
  getSkewMs(): number {
    const maxSkewMs = this.clock.getTime() - this.minimumTime;
    return Math.min(this.measuredSkewMs, maxSkewMs);
  }

  setServerTime(serverTime: string) {
    this.minimumTime = Date.parse(serverTime);
    this.measuredSkewMs = this.clock.getTime() - this.minimumTime;
    this.storage.setItem(SERVER_TIME_KEY, JSON.stringify(this.minimumTime));
  }
}
