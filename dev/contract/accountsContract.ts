import {expect, it} from 'vitest';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import {signUp} from '../shop/accounts';
import {sendRequest} from '../shop/api';
import {Shop} from '../shop/Shop';

export function defineAccountTests(handleRequest: RequestHandler) {
  const post = (url: string, body: object) =>
    sendRequest(handleRequest, {method: 'POST', url, body});

  it('gives a new user no member', async () => {
    const account = await signUp(handleRequest, {displayName: 'Ayu'});

    expect(await account.request('GET', '/me')).toEqual({
      user: {id: expect.any(String), email: account.email, displayName: 'Ayu'},
      member: null,
      isDeactivated: false,
    });
  });

  it('refuses a second account for one email', async () => {
    const {email, password, displayName} = await signUp(handleRequest);

    expect(
      await post('/auth/signup', {email, password, displayName}),
    ).toMatchObject({status: 409, body: {code: 'email_taken'}});
  });

  it('refuses a wrong password', async () => {
    const {email} = await signUp(handleRequest);

    expect(
      await post('/auth/signin', {email, password: 'wrong-password'}),
    ).toMatchObject({status: 401, body: {code: 'invalid_credentials'}});
  });

  it('refuses an unknown access token', async () => {
    expect(
      await sendRequest(handleRequest, {
        method: 'GET',
        url: '/me',
        accessToken: 'unknown',
      }),
    ).toMatchObject({status: 401, body: {code: 'unauthorized'}});
  });

  it('accepts a refresh token again when its response was lost', async () => {
    const {refreshToken} = (await signUp(handleRequest)).tokens;
    await post('/auth/refresh', {refreshToken});

    expect((await post('/auth/refresh', {refreshToken})).status).toBe(200);
  });

  it('refuses a refresh token after sign-out', async () => {
    const {refreshToken} = (await signUp(handleRequest)).tokens;
    await post('/auth/signout', {refreshToken});

    expect((await post('/auth/refresh', {refreshToken})).status).toBe(401);
  });

  it('makes an invited user an employee of the branch', async () => {
    const shop = await Shop.create(handleRequest);
    const employee = await shop.addEmployee({displayName: 'Budi'});

    expect((await employee.createSession()).member).toEqual({
      id: employee.memberId,
      businessId: shop.business.id,
      role: 'employee',
      branchId: shop.branch.id,
      displayName: 'Budi',
    });
  });

  it('answers a used invite with 410', async () => {
    const shop = await Shop.create(handleRequest);
    const body = {inviteCode: await shop.createInviteCode()};
    await (
      await signUp(handleRequest)
    ).request('POST', '/invites/redeem', body);
    const latecomer = await signUp(handleRequest);

    expect(await latecomer.send('POST', '/invites/redeem', body)).toMatchObject(
      {status: 410, body: {code: 'invite_expired'}},
    );
  });

  it('refuses a deactivated employee on the next request', async () => {
    const shop = await Shop.create(handleRequest);
    const employee = await shop.addEmployee();
    await shop.updateEmployee(employee, {active: false});

    expect(await employee.send('GET', '/sync/pull')).toMatchObject({
      status: 403,
      body: {code: 'membership_required'},
    });
  });

  it('keeps the last owner active', async () => {
    const {owner} = await Shop.create(handleRequest);

    expect(
      await owner.send('PATCH', `/staff/${owner.memberId}`, {active: false}),
    ).toMatchObject({status: 409, body: {code: 'last_owner'}});
  });
}
