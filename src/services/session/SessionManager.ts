import {ApiError} from '../api/ApiError';
import type {Logger} from '../logging/Logger';
import type {Identity, Session, Tokens} from './Session';
import type {SessionStorage} from './SessionStorage';

export type SignOutReason = 'expired';

export type IdentityListener = (
  identity: Identity | null,
  signOutReason: SignOutReason | null,
) => void;

function getIdentity({user, member, isDeactivated}: Identity): Identity {
  return {user, member, isDeactivated};
}

/** The active session. Its tokens stay here and never enter the Redux state. */
export class SessionManager {
  session: Session | null = null;

  constructor(
    readonly storage: SessionStorage,
    private readonly logger: Logger,
    private readonly onIdentityChange: IdentityListener,
  ) {}

  /** Needs no network, so the app starts offline. */
  async restore() {
    this.setSession(await this.storage.readActiveSession());
  }

  async activate(session: Session) {
    await this.storage.writeSession(session);
    await this.storage.writeActiveUserId(session.user.id);
    this.setSession(session);
  }

  /** Leaves the session in the keystore, from where `activate` can resume it. */
  async suspend() {
    await this.storage.writeActiveUserId(null);
    this.setSession(null);
  }

  async end() {
    if (this.session !== null) {
      await this.storage.removeSession(this.session.user.id);
      this.setSession(null);
    }
  }

  /** Ignores a late response for a user who is no longer active. */
  async updateIdentity(identity: Identity) {
    const {session} = this;
    if (
      session?.user.id === identity.user.id &&
      JSON.stringify(getIdentity(session)) !==
        JSON.stringify(getIdentity(identity))
    ) {
      const updatedSession = {...session, ...getIdentity(identity)};
      const write = this.storage.writeSession(updatedSession);
      this.setSession(updatedSession);
      await this.logFailure(write);
    }
  }

  /**
   * Does nothing unless `previous` is still in use. Dropping `next` is safe,
   * because the server accepts `previous` until `next` is first used.
   */
  async rotateTokens(previous: Tokens, next: Tokens) {
    if (typeof next.refreshToken !== 'string') {
      throw new ApiError('invalid_response', 200, 'refreshToken is missing');
    }
    if (this.session?.tokens === previous) {
      this.session = {...this.session, tokens: next};
      await this.logFailure(this.storage.writeSession(this.session));
    }
  }

  /** Ends the session if `tokens`, which the server refused, are still in use. */
  async expire(tokens: Tokens) {
    const {session} = this;
    if (session?.tokens === tokens) {
      this.logger.warn('session_expired');
      this.setSession(null, 'expired');
      await this.logFailure(this.storage.removeSession(session.user.id));
    }
  }

  private setSession(
    session: Session | null,
    signOutReason: SignOutReason | null = null,
  ) {
    this.session = session;
    this.onIdentityChange(session && getIdentity(session), signOutReason);
  }

  /** The session continues in memory, and the server corrects a stale copy. */
  private logFailure(write: Promise<void>) {
    return write.catch(() => this.logger.error('session_write_failed'));
  }
}
