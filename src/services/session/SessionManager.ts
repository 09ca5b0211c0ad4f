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
      // A refresh that ended during the removal has stored the session again.
      await this.awaitOptionalWrite(this.storage.writeActiveUserId(null));
    }
  }

  /** Makes the next start use `identity`, while this run keeps the current one. */
  async storeIdentity(identity: Identity) {
    if (this.session?.user.id === identity.user.id) {
      const session = {...this.session, ...getIdentity(identity)};
      await this.awaitOptionalWrite(this.storage.writeSession(session));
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
      await this.awaitOptionalWrite(write);
    }
  }

  /**
   * Returns the tokens now in use, or `null` when `previous` no longer was. The
   * server accepts `previous.refreshToken` until `next.refreshToken` is first used.
   */
  async rotateTokens(previous: Tokens, next: Tokens): Promise<Tokens | null> {
    if (typeof next.refreshToken !== 'string') {
      throw new ApiError('invalid_response', 200, 'refreshToken is missing');
    }
    if (this.session?.tokens !== previous) {
      return null;
    }
    const tokens = {...next};
    this.session = {...this.session, tokens};
    if (
      !(await this.awaitOptionalWrite(this.storage.writeSession(this.session)))
    ) {
      // Using a token that is not stored would invalidate the stored one.
      tokens.refreshToken = previous.refreshToken;
    }
    return tokens;
  }

  /** Ends the session if `tokens`, which the server refused, are still in use. */
  async expire(tokens: Tokens) {
    const {session} = this;
    if (session?.tokens === tokens) {
      this.logger.warn('session_expired');
      this.setSession(null, 'expired');
      await this.awaitOptionalWrite(
        this.storage.removeSession(session.user.id),
      );
    }
  }

  private setSession(
    session: Session | null,
    signOutReason: SignOutReason | null = null,
  ) {
    this.session = session;
    this.onIdentityChange(session && getIdentity(session), signOutReason);
  }

  /** Resolves to whether `write` succeeded. The server corrects a stale copy. */
  private async awaitOptionalWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch {
      this.logger.error('session_write_failed');
      return false;
    }
  }
}
