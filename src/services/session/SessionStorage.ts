import type {TokenStorage} from '../../adapters/tokenStorage/TokenStorage';
import {readJsonAsync} from '../storage/readJson';
import {awaitWrite} from '../storage/StorageError';
import type {Session} from './Session';

const ACTIVE_USER_KEY = 'activeUserId';
const SESSION_KEY_PREFIX = 'session/';

/** One keystore item for each user, so that several can share a phone. */
export class SessionStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: TokenStorage) {}

  async readSession(userId: string): Promise<Session | null> {
    await this.lastWrite;
    const key = SESSION_KEY_PREFIX + userId;
    return (await readJsonAsync<Session>(this.storage, key)) ?? null;
  }

  async readActiveSession(): Promise<Session | null> {
    const userId = await this.storage
      .getItem(ACTIVE_USER_KEY)
      .catch(() => null);
    return userId === null ? null : this.readSession(userId);
  }

  writeSession(session: Session) {
    const key = SESSION_KEY_PREFIX + session.user.id;
    return this.enqueueWrite(key, JSON.stringify(session));
  }

  removeSession(userId: string) {
    return this.enqueueWrite(SESSION_KEY_PREFIX + userId, null);
  }

  writeActiveUserId(userId: string | null) {
    return this.enqueueWrite(ACTIVE_USER_KEY, userId);
  }

  /** One write at a time, so that older tokens never overwrite newer ones. */
  private enqueueWrite(key: string, value: string | null): Promise<void> {
    const write = this.lastWrite.then(() =>
      value === null
        ? this.storage.removeItem(key)
        : this.storage.setItem(key, value),
    );
    this.lastWrite = write.catch(() => undefined);
    return awaitWrite(key, write);
  }
}
