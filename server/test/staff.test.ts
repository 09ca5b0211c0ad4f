import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createInviteCode,
  createOwner,
  queryAsMember,
} from './support';

const app = await buildTestApp();
afterAll(() => app.close());

async function setUp() {
  const owner = await createOwner(app);
  const employee = await createEmployee(owner);
  const changeEmployee = (changes: object) =>
    owner.patch(`/staff/${employee.member.id}`, changes);
  return {owner, employee, changeEmployee};
}

describe('changing a member', () => {
  it('moves an employee from their next request', async () => {
    const {owner, employee, changeEmployee} = await setUp();
    const branch = await createBranch(owner, {name: 'Tebet'});

    await changeEmployee({branchId: branch.id});

    expect((await employee.get('/branches')).json().branches).toMatchObject([
      {name: 'Tebet'},
    ]);
  });

  it('locks out a deactivated employee from their next request', async () => {
    const {employee, changeEmployee} = await setUp();

    await changeEmployee({active: false});

    expect((await employee.get('/services')).json()).toMatchObject({
      statusCode: 403,
      code: 'membership_required',
    });
  });

  it('tells a deactivated employee why they have no member', async () => {
    const {employee, changeEmployee} = await setUp();

    await changeEmployee({active: false});

    expect((await employee.get('/me')).json()).toMatchObject({
      member: null,
      isDeactivated: true,
    });
  });

  it('does not deactivate the last owner', async () => {
    const owner = await createOwner(app);

    const response = await owner.patch(`/staff/${owner.member.id}`, {
      active: false,
    });

    expect(response.json()).toMatchObject({
      statusCode: 409,
      code: 'last_owner',
    });
  });

  it('does not assign a branch to an owner', async () => {
    const owner = await createOwner(app);

    const response = await owner.patch(`/staff/${owner.member.id}`, {
      branchId: owner.branch.id,
    });

    expect(response.statusCode).toBe(400);
  });

  it("does not assign another business's branch", async () => {
    const {changeEmployee} = await setUp();
    const otherOwner = await createOwner(app);

    const response = await changeEmployee({branchId: otherOwner.branch.id});

    expect(response.json().code).toBe('branch_not_found');
  });

  it('does not reactivate someone who now works elsewhere', async () => {
    const {employee, changeEmployee} = await setUp();
    await changeEmployee({active: false});
    const inviteCode = await createInviteCode(await createOwner(app));
    await employee.post('/invites/redeem', {inviteCode});

    const response = await changeEmployee({active: true});

    expect(response.json()).toMatchObject({
      statusCode: 409,
      code: 'already_member',
    });
  });

  it('does not reactivate a deleted account', async () => {
    const {employee, changeEmployee} = await setUp();
    await employee.delete('/me', {password: employee.password});

    const response = await changeEmployee({active: true});

    expect(response.json().code).toBe('account_deleted');
  });

  it('logs each change with its author', async () => {
    const {owner, employee, changeEmployee} = await setUp();
    await changeEmployee({branchId: (await createBranch(owner)).id});
    await changeEmployee({active: false});
    await changeEmployee({active: true});

    const {rows} = await queryAsMember(
      owner,
      'SELECT kind, member_id FROM activity_entries ORDER BY kind',
    );

    expect(rows).toEqual([
      {kind: 'staffDeactivated', member_id: owner.member.id},
      {kind: 'staffJoined', member_id: employee.member.id},
      {kind: 'staffMoved', member_id: owner.member.id},
      {kind: 'staffReactivated', member_id: owner.member.id},
    ]);
  });
});
