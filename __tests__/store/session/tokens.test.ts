import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {selectUnsentCount} from '../../../src/store/outbox/selectors';
import {
  selectSessionStatus,
  selectSignOutReason,
} from '../../../src/store/session/selectors';
import {refreshSession, signOut} from '../../../src/store/session/thunks';

describe('tokens', () => {
  it('does not sign out on a network error during a refresh', async () => {
    const {phone, server} = await openMemoryShop();
    server.expireAccessTokens();
    server.dropRequests('/auth/refresh');

    await phone.sync();

    expect(phone.select(selectSessionStatus)).toBe('member');
  });

  it('recovers from a lost response to a refresh', async () => {
    const {phone, server} = await openMemoryShop();
    server.expireAccessTokens();
    const restoreResponses = server.dropResponses('/auth/refresh');
    phone.saveOrder();
    await phone.waitUntilIdle();

    restoreResponses();
    await phone.restart();

    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  it('refreshes once for concurrent requests', async () => {
    const {phone, server, getRequests} = await openMemoryShop();
    server.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => phone.dispatch(refreshSession())));

    expect(getRequests('/auth/refresh')).toHaveLength(1);
  });

  it('returns to Sign in when the refresh is refused, and keeps the outbox', async () => {
    const {phone, server} = await openMemoryShop();
    server.revokeSessions();

    phone.saveOrder();
    await phone.waitUntilIdle();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
    expect(phone.select(selectSignOutReason)).toBe('expired');
    expect(phone.select(selectUnsentCount)).toBe(1);
  });

  it('returns to Sign in when a token is refused right after its refresh', async () => {
    const {phone, server} = await openMemoryShop();
    server.rejectRequests('/sync/pull', 401, 'unauthorized');

    await phone.sync();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  it('does not sign out when the new token expires while the app is suspended', async () => {
    const {phone, server} = await openMemoryShop();
    server.expireAccessTokens();
    phone.adapters.tokenStorage.beforeWrite = () => {
      phone.allowWrites();
      phone.adapters.clock.setTime(Date.parse('2026-09-15T04:00:00Z'));
      server.expireAccessTokens();
    };

    await phone.sync();

    expect(phone.select(selectSessionStatus)).toBe('member');
  });

  it('does not invalidate the stored token while the keychain refuses writes', async () => {
    const {phone, server} = await openMemoryShop();
    phone.failWrites(key => key.startsWith('session/'));
    server.expireAccessTokens();
    await phone.sync();
    server.expireAccessTokens();
    await phone.sync();

    await phone.restart();

    expect(phone.select(selectSessionStatus)).toBe('member');
  });

  it('does not lose the session to a keychain that fails at one start', async () => {
    const {phone} = await openMemoryShop();
    const {tokenStorage} = phone.adapters;
    const {getItem} = tokenStorage;
    tokenStorage.getItem = () => Promise.reject(new Error('Keychain locked'));
    await phone.restart();
    tokenStorage.getItem = getItem;

    await phone.restart();

    expect(phone.select(selectSessionStatus)).toBe('member');
  });

  it('does not sign in from a keychain that outlived a reinstall', async () => {
    const {phone} = await openMemoryShop();
    phone.adapters.recordStorage.values.clear();
    phone.adapters.settingsStorage.values.clear();

    await phone.restart();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  it('leaves no token on the phone after signing out offline', async () => {
    const {phone} = await openMemoryShop();
    await phone.setOnline(false);

    await phone.dispatch(signOut());

    const values = Array.from(phone.adapters.tokenStorage.values.values());
    expect(values.join()).not.toContain('Token');
  });
});
