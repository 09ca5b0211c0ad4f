import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {afterAll, describe, expect, it, onTestFinished} from 'vitest';
import {recordDeviceSync} from '../src/modules/devices/repository';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createOwner,
  createService,
  queryAsMember,
} from './support';

// SQL sent directly under the application's roles, with no route in between.

const app = await buildTestApp();
afterAll(() => app.close());

const INSUFFICIENT_PRIVILEGE = {code: '42501'};

/** Each table, with the column that holds its business. */
const TENANT_TABLES = [
  ['businesses', 'id'],
  ['business_counters', 'business_id'],
  ['branches', 'business_id'],
  ['members', 'business_id'],
  ['invites', 'business_id'],
  ['devices', 'business_id'],
  ['device_syncs', 'business_id'],
  ['services', 'business_id'],
  ['message_templates', 'business_id'],
];

async function createShop() {
  const owner = await createOwner(app);
  const employee = await createEmployee(owner);
  const installationId = randomUUID();
  await createBranch(owner);
  await createService(owner);
  await owner.put(`/devices/${installationId}`);
  await app.database.runAsMember(owner.identity, 'read', transaction =>
    recordDeviceSync(transaction, {installationId, branchId: owner.branch.id}),
  );
  return {owner, employee};
}

const {owner, employee} = await createShop();
const otherOwner = (await createShop()).owner;

describe('an owner', () => {
  it.each(TENANT_TABLES)(
    "reads only their business's %s",
    async (table, column) => {
      const {rows} = await queryAsMember(
        owner,
        `SELECT DISTINCT ${column} AS id FROM ${table}`,
      );

      expect(rows).toEqual([{id: owner.business.id}]);
    },
  );

  it.each([
    "businesses SET name = 'x' WHERE id",
    'business_counters SET version = 0 WHERE business_id',
    "branches SET name = 'x' WHERE business_id",
    'members SET active = false WHERE business_id',
    'invites SET used_by = NULL WHERE business_id',
    'device_syncs SET synced_at = now() WHERE business_id',
    'services SET price = 1 WHERE business_id',
    "message_templates SET body = 'x' WHERE business_id",
  ])("updates no row of another business's %s", async target => {
    const {rowCount} = await queryAsMember(owner, `UPDATE ${target} = $1`, [
      otherOwner.business.id,
    ]);

    expect(rowCount).toBe(0);
  });

  it('cannot insert a row into another business', async () => {
    const insert = queryAsMember(
      owner,
      "INSERT INTO devices VALUES ($1, gen_random_uuid(), 'Z')",
      [otherOwner.business.id],
    );

    await expect(insert).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });

  it('cannot move a row to another business', async () => {
    const update = queryAsMember(
      owner,
      'UPDATE services SET business_id = $1',
      [otherOwner.business.id],
    );

    await expect(update).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });

  it.each(['users', 'sessions', 'refresh_tokens', 'password_resets'])(
    'cannot read %s',
    async table => {
      await expect(
        queryAsMember(owner, `SELECT FROM ${table}`),
      ).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
    },
  );
});

describe('an employee', () => {
  it('reads only their own branch', async () => {
    const {rows} = await queryAsMember(employee, 'SELECT id FROM branches');

    expect(rows).toEqual([{id: owner.branch.id}]);
  });

  it('reads no invites', async () => {
    expect(
      (await queryAsMember(employee, 'SELECT FROM invites')).rowCount,
    ).toBe(0);
  });

  it.each([
    "businesses SET rounding_mode = 'up'",
    'members SET active = false',
    'services SET price = 1',
    "message_templates SET body = 'x'",
  ])('updates no row with UPDATE %s', async target => {
    expect((await queryAsMember(employee, `UPDATE ${target}`)).rowCount).toBe(
      0,
    );
  });

  it.each([
    "UPDATE members SET role = 'owner'",
    "UPDATE branches SET name = 'x'",
    'DELETE FROM services',
    "INSERT INTO invites VALUES (current_business_id(), 'AAAAAAAA', current_branch_id(), now())",
    'SELECT delete_owned_business()',
  ])('is refused %s', async statement => {
    await expect(queryAsMember(employee, statement)).rejects.toMatchObject(
      INSUFFICIENT_PRIVILEGE,
    );
  });
});

describe('the member role without a context', () => {
  it.each(TENANT_TABLES)('reads no %s', async table => {
    const client = new pg.Client(app.config.databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query('SET ROLE kilau_member');

    expect((await client.query(`SELECT FROM ${table}`)).rowCount).toBe(0);
  });
});

describe('the guest role', () => {
  it.each([
    'UPDATE users SET email = email WHERE false',
    'UPDATE sessions SET user_id = user_id WHERE false',
  ])('is refused %s', async statement => {
    await expect(
      app.database.runAsGuest(({client}) => client.query(statement)),
    ).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });

  it.each(['businesses', 'branches', 'members', 'invites'])(
    'reads no %s',
    async table => {
      const {rowCount} = await app.database.runAsGuest(({client}) =>
        client.query(`SELECT FROM ${table}`),
      );

      expect(rowCount).toBe(0);
    },
  );
});
