import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createInviteCode,
  createOwner,
  createUser,
  queryAsTableOwner,
  type TestUser,
} from './support';

const app = await buildTestApp();
afterAll(() => app.close());

const EXPIRED = {statusCode: 410, code: 'invite_expired'};

const redeem = (user: TestUser, inviteCode: string) =>
  user.post('/invites/redeem', {inviteCode});

describe('creating an invite', () => {
  it('gives a code of 8 unambiguous characters', async () => {
    const inviteCode = await createInviteCode(await createOwner(app));

    expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('is refused for an inactive branch', async () => {
    const owner = await createOwner(app);
    const branch = await createBranch(owner);
    await owner.delete(`/branches/${branch.id}`);

    const response = await owner.post('/invites', {branchId: branch.id});

    expect(response.json().code).toBe('branch_inactive');
  });

  it('lists it until it is used or revoked', async () => {
    const owner = await createOwner(app);
    await createEmployee(owner);
    await owner.delete(`/invites/${await createInviteCode(owner)}`);
    const inviteCode = await createInviteCode(owner);

    const response = await owner.get('/invites');

    expect(response.json().invites).toMatchObject([{inviteCode}]);
  });
});

describe('redeeming an invite', () => {
  it("makes the user an employee of the invite's branch", async () => {
    const owner = await createOwner(app);
    const user = await createUser(app, 'Budi');

    const response = await redeem(user, await createInviteCode(owner));

    expect(response.json().member).toMatchObject({
      businessId: owner.business.id,
      branchId: owner.branch.id,
      role: 'employee',
      displayName: 'Budi',
    });
  });

  it('ignores case and spaces', async () => {
    const inviteCode = await createInviteCode(await createOwner(app));
    const typedCode = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;

    const response = await redeem(
      await createUser(app),
      typedCode.toLowerCase(),
    );

    expect(response.statusCode).toBe(200);
  });

  it('admits one of two people who redeem at once', async () => {
    const inviteCode = await createInviteCode(await createOwner(app));
    const users = [await createUser(app), await createUser(app)];

    const responses = await Promise.all(
      users.map(user => redeem(user, inviteCode)),
    );

    expect(responses.map(({statusCode}) => statusCode).sort()).toEqual([
      200, 410,
    ]);
  });

  it('refuses an expired code', async () => {
    const owner = await createOwner(app);
    const inviteCode = await createInviteCode(owner);
    await queryAsTableOwner(
      owner,
      'UPDATE invites SET expires_at = now() WHERE code = $1',
      [inviteCode],
    );

    const response = await redeem(await createUser(app), inviteCode);

    expect(response.json()).toMatchObject(EXPIRED);
  });

  it('refuses a revoked code', async () => {
    const owner = await createOwner(app);
    const inviteCode = await createInviteCode(owner);
    await owner.delete(`/invites/${inviteCode}`);

    const response = await redeem(await createUser(app), inviteCode);

    expect(response.json()).toMatchObject(EXPIRED);
  });

  it('refuses the code of a branch that was deactivated', async () => {
    const owner = await createOwner(app);
    const branch = await createBranch(owner);
    const inviteCode = await createInviteCode(owner, branch.id);
    await owner.delete(`/branches/${branch.id}`);

    const response = await redeem(await createUser(app), inviteCode);

    expect(response.json()).toMatchObject(EXPIRED);
  });

  it('tells a mistyped code from an expired one', async () => {
    const response = await redeem(await createUser(app), 'OOOOOOOO');

    expect(response.json()).toMatchObject({
      statusCode: 410,
      code: 'invite_not_found',
    });
  });

  it('refuses a valid code after 10 wrong ones', async () => {
    const inviteCode = await createInviteCode(await createOwner(app));
    const user = await createUser(app);
    await Promise.all(Array.from({length: 10}, () => redeem(user, 'OOOOOOOO')));

    const response = await redeem(user, inviteCode);

    expect(response.json().code).toBe('too_many_attempts');
  });

  it('refuses a user who is already a member', async () => {
    const owner = await createOwner(app);

    const response = await redeem(owner, await createInviteCode(owner));

    expect(response.json().code).toBe('already_member');
  });

  it('leaves the code unused when the user is already a member', async () => {
    const owner = await createOwner(app);

    await redeem(owner, await createInviteCode(owner));

    expect((await owner.get('/invites')).json().invites).toHaveLength(1);
  });

  it('brings a former employee back as the same member', async () => {
    const owner = await createOwner(app);
    const employee = await createEmployee(owner);
    await owner.patch(`/staff/${employee.member.id}`, {active: false});

    const response = await redeem(employee, await createInviteCode(owner));

    expect(response.json().member.id).toBe(employee.member.id);
  });
});
