import {buildPaymentInput} from '@kilau/domain/testing';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createService,
  createShop,
  queryAsMember,
  queryAsTableOwner,
  type Shop,
  type TestMember,
} from './support';

const app = await buildTestApp();
afterAll(() => app.close());

const APPEND_ONLY_TABLES = [
  'order_lines',
  'payments',
  'payment_reversals',
  'refunds',
  'status_events',
  'drawer_events',
];
const BRANCH_TABLES = ['orders', 'expenses', ...APPEND_ONLY_TABLES];
const OWNER_TABLES = ['report_rollups', 'activity_entries'];
const BUSINESS_TABLES = [
  'customers',
  'customer_search_terms',
  'applied_mutations',
];
const ALL_TABLES = [...BRANCH_TABLES, ...OWNER_TABLES, ...BUSINESS_TABLES];

/** PostgreSQL's code for a missing grant and for a violated policy. */
const REFUSED = {code: '42501'};

async function createShopWithEveryRow(): Promise<Shop> {
  const shop = await createShop(app);
  const {phone, owner} = shop;
  const payment = buildPaymentInput(50_000);
  const orderId = await phone.saveOrder({payment});
  const cash = {branchId: owner.branch.id, amount: 1_000, note: ''};
  await phone.save('payment.reverse', {
    orderId,
    paymentId: payment.id,
    reason: 'Mistake',
    replacement: null,
  });
  await phone.save('refund.create', {orderId, amount: 1_000, method: 'cash'});
  await phone.save('expense.create', {
    ...cash,
    category: 'rent',
    method: 'cash',
  });
  await phone.save('drawer.open', cash);
  return shop;
}

const {owner} = await createShopWithEveryRow();
const employee = await createEmployee(owner);
const otherBranch = await createBranch(owner);
const otherEmployee = await createEmployee(owner, {branchId: otherBranch.id});
const otherOwner = (await createShop(app)).owner;

async function countRows(member: TestMember, table: string) {
  const {rowCount} = await queryAsMember(
    member,
    `SELECT FROM ${table} WHERE business_id = $1`,
    [owner.business.id],
  );
  return rowCount;
}

/** Inserts a copy of one of the shop's rows. Policies precede key checks. */
async function insertCopy(member: TestMember, table: string) {
  const {rows} = await queryAsTableOwner(
    owner,
    `SELECT to_json(${table}) AS copy FROM ${table}
     WHERE business_id = $1 AND to_json(${table})->>'branch_id' IS DISTINCT FROM $2`,
    [owner.business.id, otherBranch.id],
  );
  return queryAsMember(
    member,
    `INSERT INTO ${table} SELECT * FROM json_populate_record(NULL::${table}, $1)`,
    [rows[0].copy],
  );
}

describe('the owner', () => {
  it.each(ALL_TABLES)('reads %s', async table => {
    expect(await countRows(owner, table)).toBeGreaterThan(0);
  });

  it.each(ALL_TABLES)('cannot delete from %s', async table => {
    await expect(
      queryAsMember(owner, `DELETE FROM ${table}`),
    ).rejects.toMatchObject(REFUSED);
  });

  it.each([...APPEND_ONLY_TABLES, 'activity_entries', 'applied_mutations'])(
    'cannot update %s',
    async table => {
      await expect(
        queryAsMember(owner, `UPDATE ${table} SET id = id`),
      ).rejects.toMatchObject(REFUSED);
    },
  );

  it.each([
    'UPDATE orders SET total = 0',
    "UPDATE orders SET order_number = 'BR1'",
    'UPDATE expenses SET amount = 1',
    'UPDATE report_rollups SET amount = 0',
  ])('cannot run %s', async statement => {
    await expect(queryAsMember(owner, statement)).rejects.toMatchObject(
      REFUSED,
    );
  });
});

describe("another business's owner", () => {
  it.each(ALL_TABLES)('reads nothing from %s', async table => {
    expect(await countRows(otherOwner, table)).toBe(0);
  });

  it.each(ALL_TABLES)('cannot insert into %s', async table => {
    await expect(insertCopy(otherOwner, table)).rejects.toMatchObject(REFUSED);
  });

  it.each(['customers', 'orders', 'expenses'])(
    'updates nothing in %s',
    async table => {
      const {rowCount} = await queryAsMember(
        otherOwner,
        `UPDATE ${table} SET version = 0 WHERE business_id = $1`,
        [owner.business.id],
      );

      expect(rowCount).toBe(0);
    },
  );
});

describe("another branch's employee", () => {
  it.each(BRANCH_TABLES)('reads nothing from %s', async table => {
    expect(await countRows(otherEmployee, table)).toBe(0);
  });

  it.each([...BRANCH_TABLES, 'activity_entries'])(
    'cannot insert into %s',
    async table => {
      await expect(insertCopy(otherEmployee, table)).rejects.toMatchObject(
        REFUSED,
      );
    },
  );

  it('updates no order', async () => {
    const {rowCount} = await queryAsMember(
      otherEmployee,
      "UPDATE orders SET note = 'x'",
    );

    expect(rowCount).toBe(0);
  });
});

describe("the branch's employee", () => {
  it.each([...BRANCH_TABLES, ...BUSINESS_TABLES])('reads %s', async table => {
    expect(await countRows(employee, table)).toBeGreaterThan(0);
  });

  it.each(OWNER_TABLES)('reads nothing from %s', async table => {
    expect(await countRows(employee, table)).toBe(0);
  });

  it('voids no expense', async () => {
    const {rowCount} = await queryAsMember(
      employee,
      "UPDATE expenses SET voided = '{}'",
    );

    expect(rowCount).toBe(0);
  });

  it('cannot deactivate a service through restore_services', async () => {
    const {id} = await createService(owner, {name: 'Ironing'});

    await queryAsMember(employee, 'SELECT restore_services($1)', [[id]]);

    const {rows} = await queryAsMember(
      owner,
      'SELECT active FROM services WHERE id = $1',
      [id],
    );
    expect(rows).toEqual([{active: true}]);
  });
});

it('no SECURITY DEFINER function can be run by every account', async () => {
  const {rows} = await queryAsTableOwner(
    owner,
    `SELECT proname FROM pg_proc
     WHERE prosecdef AND has_function_privilege('public', oid, 'EXECUTE')`,
  );

  expect(rows).toEqual([]);
});
