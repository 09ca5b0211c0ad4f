import {afterAll, describe, expect, it} from 'vitest';
import {recordShopDay} from './shopDay/recordShopDay';
import {
  buildTestApp,
  createApiClient,
  createEmployee,
  createUser,
  queryAsTableOwner,
  type TestUser,
} from './support';
import {createShop} from './support/shop';

const app = await buildTestApp();
afterAll(() => app.close());

const signIn = ({email}: TestUser, password: string) =>
  createApiClient(app).post('/auth/signin', {email, password});
const changePassword = (user: TestUser, currentPassword = user.password) =>
  user.post('/me/password', {currentPassword, newPassword: 'a new password'});
const deleteAccount = (user: TestUser, password = user.password) =>
  user.delete('/me', {password});

/** The names of the tables that hold a row of the business. */
async function listOccupiedTables(businessId: string) {
  const {rows} = await queryAsTableOwner(
    {app},
    "SELECT table_name FROM information_schema.columns WHERE column_name = 'business_id'",
  );
  const selections = rows.map(
    ({table_name}) =>
      `SELECT '${table_name}' AS name FROM ${table_name} WHERE business_id = $1`,
  );
  const result = await queryAsTableOwner(
    {app},
    [
      "SELECT 'businesses' AS name FROM businesses WHERE id = $1",
      ...selections,
    ].join(' UNION '),
    [businessId],
  );
  return result.rows.map(({name}) => name);
}

describe('changing the password', () => {
  it('lets the user sign in with the new one', async () => {
    const user = await createUser(app);

    await changePassword(user);

    expect((await signIn(user, 'a new password')).statusCode).toBe(200);
  });

  it('needs the current one', async () => {
    const response = await changePassword(await createUser(app), 'incorrect');

    expect(response.json()).toMatchObject({
      statusCode: 403,
      code: 'wrong_password',
    });
  });

  it("ends another phone's session", async () => {
    const user = await createUser(app);
    const {accessToken} = (await signIn(user, user.password)).json();

    await changePassword(user);

    expect(
      (await createApiClient(app, accessToken).get('/me')).statusCode,
    ).toBe(401);
  });

  it("keeps this phone's session", async () => {
    const user = await createUser(app);

    await changePassword(user);

    expect((await user.get('/me')).statusCode).toBe(200);
  });
});

describe('deleting an account', () => {
  it('needs the password', async () => {
    const response = await deleteAccount(await createUser(app), 'incorrect');

    expect(response.json().code).toBe('wrong_password');
  });

  it('ends sign-in', async () => {
    const user = await createUser(app);

    await deleteAccount(user);

    expect((await signIn(user, user.password)).statusCode).toBe(401);
  });

  it("keeps an employee's orders in the books under their name", async () => {
    const {owner, phone} = await createShop(app);
    const employee = await createEmployee(owner, {displayName: 'Budi'});
    await phone.createPhone(employee).saveOrder();

    await deleteAccount(employee);

    expect((await phone.getReport()).byEmployee).toMatchObject([
      {displayName: 'Budi', orderCount: 1},
    ]);
  });

  it("tells the owner's phone that the employee is inactive", async () => {
    const {owner, phone} = await createShop(app);
    const employee = await createEmployee(owner);
    const {cursor} = await phone.pull();

    await deleteAccount(employee);

    expect((await phone.pull(cursor)).members).toMatchObject([
      {id: employee.member.id, active: false},
    ]);
  });

  it("erases every row of an owner's business", async () => {
    const {owner} = await recordShopDay(app);
    expect(await listOccupiedTables(owner.business.id)).toContain('payments');

    await deleteAccount(owner);

    expect(await listOccupiedTables(owner.business.id)).toEqual([]);
  });

  it('leaves other businesses as they were', async () => {
    const [deletedShop, otherShop] = [
      await createShop(app),
      await createShop(app),
    ];
    await otherShop.phone.saveOrder();

    await deleteAccount(deletedShop.owner);

    expect((await otherShop.phone.getReport()).orderCount).toBe(1);
  });

  it("leaves an owner's employees with an account and no business", async () => {
    const {owner} = await createShop(app);
    const employee = await createEmployee(owner);

    await deleteAccount(owner);

    expect((await employee.get('/me')).json()).toMatchObject({
      member: null,
      isDeactivated: false,
    });
  });
});
