import {afterAll, describe, expect, it} from 'vitest';
import {buildTestApp, createOwner, createService} from './support';
import {createShop} from './support/shop';

const app = await buildTestApp();
afterAll(() => app.close());

const WASH = {name: 'Wash', unit: 'kg', price: 7_000, estimatedDays: 2};

describe('creating a service', () => {
  it('gives the optional fields their defaults', async () => {
    const service = await createService(await createOwner(app), {unit: 'm2'});

    expect(service).toMatchObject({
      branchPrices: [],
      minimumQuantity: null,
      turnaroundHours: null,
      iconName: 'rug',
      active: true,
      deleted: false,
    });
  });

  it('stores a minimum weight, hours and a branch price', async () => {
    const owner = await createOwner(app);
    const options = {
      minimumQuantity: 2.5,
      turnaroundHours: 6,
      branchPrices: [{branchId: owner.branch.id, price: 9_000}],
    };

    await createService(owner, options);

    expect((await owner.get('/services')).json().services).toMatchObject([
      options,
    ]);
  });

  it.each([
    {name: ' '},
    {name: 'x'.repeat(101)},
    {price: null},
    {price: -1},
    {price: 0.5},
    {price: 100_000_001},
    {minimumQuantity: 2.55},
    {unit: 'item', minimumQuantity: 3},
    {turnaroundHours: 0},
  ])('refuses %j', async fields => {
    const owner = await createOwner(app);

    const response = await owner.post('/services', {...WASH, ...fields});

    expect(response.json()).toMatchObject({
      statusCode: 400,
      code: 'invalid_request',
    });
  });

  it('creates none of a batch that has a price for an unknown branch', async () => {
    const [owner, otherOwner] = [
      await createOwner(app),
      await createOwner(app),
    ];
    const branchPrices = [{branchId: otherOwner.branch.id, price: 1}];

    const response = await owner.post('/services/batch', {
      services: [WASH, {...WASH, branchPrices}],
    });

    expect(response.json().code).toBe('branch_not_found');
    expect((await owner.get('/services')).json().services).toEqual([]);
  });
});

describe('changing a service', () => {
  it('keeps the fields that were not sent', async () => {
    const owner = await createOwner(app);
    const branchPrices = [{branchId: owner.branch.id, price: 9_000}];
    const service = await createService(owner, {
      minimumQuantity: 3,
      branchPrices,
    });

    const response = await owner.patch(`/services/${service.id}`, {
      price: 8_000,
    });

    expect(response.json()).toMatchObject({
      price: 8_000,
      minimumQuantity: 3,
      branchPrices,
    });
  });

  it('drops the minimum weight when the unit is no longer kg', async () => {
    const owner = await createOwner(app);
    const service = await createService(owner, {minimumQuantity: 3});

    const response = await owner.patch(`/services/${service.id}`, {
      unit: 'item',
    });

    expect(response.json().minimumQuantity).toBeNull();
  });

  it('does not find a deleted one', async () => {
    const owner = await createOwner(app);
    const service = await createService(owner);
    await owner.delete(`/services/${service.id}`);

    const response = await owner.patch(`/services/${service.id}`, {
      active: true,
    });

    expect(response.json().code).toBe('service_not_found');
  });
});

describe('deleting a service', () => {
  it('sends phones a tombstone for an unused one', async () => {
    const {owner, service, phone} = await createShop(app);
    const {cursor} = await phone.pull();

    await owner.delete(`/services/${service.id}`);

    expect((await phone.pull(cursor)).services).toMatchObject([
      {id: service.id, deleted: true},
    ]);
  });

  it('only deactivates a used one', async () => {
    const {owner, service, phone} = await createShop(app);
    await phone.saveOrder();

    const response = await owner.delete(`/services/${service.id}`);

    expect(response.json()).toMatchObject({active: false, deleted: false});
  });
});
