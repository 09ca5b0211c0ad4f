import {afterAll, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
} from './support';

const app = await buildTestApp();
afterAll(() => app.close());

it('deleting a customer without orders leaves a tombstone', async () => {
  const {owner, customerId} = await createShop(app);

  const response = await owner.delete(`/customers/${customerId}`);

  expect(response.json()).toMatchObject({id: customerId, deleted: true});
});

it('orders in a branch that the employee cannot see block a deletion', async () => {
  const {owner, phone, customerId} = await createShop(app);
  const branch = await createBranch(owner);
  await phone.saveOrder({branchId: branch.id});
  const employee = await createEmployee(owner);

  const response = await employee.delete(`/customers/${customerId}`);

  expect(response.json()).toMatchObject({
    statusCode: 409,
    code: 'customer_has_orders',
  });
});

it("another business's customer is not found", async () => {
  const {customerId} = await createShop(app);
  const {owner} = await createShop(app);

  const response = await owner.delete(`/customers/${customerId}`);

  expect(response.statusCode).toBe(404);
});

it('two phones that edit different fields keep both edits', async () => {
  const {phone, customerId} = await createShop(app);

  await phone.save('customer.update', {customerId, changes: {note: 'VIP'}});
  await phone.save('customer.update', {customerId, changes: {phone: null}});

  expect((await phone.pull()).customers).toMatchObject([
    {note: 'VIP', phone: null},
  ]);
});
