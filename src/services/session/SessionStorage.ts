import type {CoreAdapters} from '../../adapters/CoreAdapters';
import {readJsonAsync} from '../storage/readJson';
import {awaitWrite} from '../storage/StorageError';
import type {Session} from './Session';

const ACTIVE_USER_KEY = 'activeUserId';
const SESSION_KEY_PREFIX = 'session/';

/**
 * One keystore item for each user, so that several can share a phone. The active
 * user's id is a setting, because the iOS keychain outlives an uninstall.
 */
export class SessionStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly adapters: Pick<
      CoreAdapters,
      'settingsStorage' | 'tokenStorage'
    >,
  ) {}

  async readSession(userId: string): Promise<Session | null> {
    await this.lastWrite;
    const {tokenStorage} = this.adapters;
    const key = SESSION_KEY_PREFIX + userId;
    return (await readJsonAsync<Session>(tokenStorage, key)) ?? null;
  }

  async readActiveSession(): Promise<Session | null> {
    const userId = await this.adapters.settingsStorage
      .getItem(ACTIVE_USER_KEY)
      .catch(() => null);
    return userId === null ? null : this.readSession(userId);
  }

  writeSession(session: Session) {
    const key = SESSION_KEY_PREFIX + session.user.id;
    return this.enqueueWrite(key, () =>
      this.adapters.tokenStorage.setItem(key, JSON.stringify(session)),
    );
  }

  removeSession(userId: string) {
    const key = SESSION_KEY_PREFIX + userId;
    return this.enqueueWrite(key, () =>
      this.adapters.tokenStorage.removeItem(key),
    );
  }

  writeActiveUserId(userId: string | null) {
    const {settingsStorage} = this.adapters;
    return this.enqueueWrite(ACTIVE_USER_KEY, () =>
      userId === null
        ? settingsStorage.removeItem(ACTIVE_USER_KEY)
        : settingsStorage.setItem(ACTIVE_USER_KEY, userId),
    );
  }

  /** One write at a time, so that older tokens never overwrite newer ones. */
  private enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return awaitWrite(key, result);
  }
}
