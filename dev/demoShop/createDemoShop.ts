import {LIMITS, type Branch, type Mutation, type Service} from '@kilau/domain';
import {buildMutation, createTestId} from '@kilau/domain/testing';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import type {MemberAccount} from '../shop/accounts';
import {Shop} from '../shop/Shop';
import {TEST_LOGINS} from '../testLogins';
import {CUSTOMERS, FRAGRANCES, SERVICES} from './content';
import {ROUNDING} from './createOrderInput';
import {planBranch} from './planBranch';
import {createRandom} from './random';

async function addServices(shop: Shop, discountedBranch: Branch) {
  const services: Service[] = [];
  for (const fields of SERVICES) {
    const branchPrices =
      fields.name === 'Wash & iron'
        ? [{branchId: discountedBranch.id, price: 7_500}]
        : [];
    services.push(await shop.addService({...fields, branchPrices}));
  }
  return services;
}

async function addCustomers(shop: Shop, occurredAt: string) {
  const {memberId} = shop.owner;
  const {customers} = await shop.pushMutations(
    CUSTOMERS.map(fields =>
      buildMutation('customer.create', fields, {memberId, occurredAt}),
    ),
  );
  return CUSTOMERS.flatMap(({name}) =>
    customers.filter(customer => customer.name === name),
  );
}

/** Registers a phone and records a sync, which the owner's Sync screen lists. */
async function registerPhone(cashier: MemberAccount, branch: Branch) {
  const installationId = createTestId();
  const {deviceCode} = await cashier.request<{deviceCode: string}>(
    'PUT',
    `/devices/${installationId}`,
  );
  await cashier.request(
    'GET',
    `/sync/pull?branchId=${branch.id}&installationId=${installationId}`,
  );
  return deviceCode;
}

/** Keeps the sequence, and lets each author upload their own work. */
async function pushAsAuthors(
  shop: Shop,
  authors: MemberAccount[],
  mutations: Mutation[],
) {
  let batch: Mutation[] = [];
  for (const [index, mutation] of mutations.entries()) {
    batch.push(mutation);
    if (
      batch.length === LIMITS.pushMutationCount ||
      mutations[index + 1]?.memberId !== mutation.memberId
    ) {
      const author = authors.find(
        ({memberId}) => memberId === mutation.memberId,
      );
      await shop.pushMutations(batch, author);
      batch = [];
    }
  }
}

/**
 * Creates a shop with two branches and a month of work, through the API.
 * `emailPrefix` lets several copies share one database.
 */
export async function createDemoShop(
  handleRequest: RequestHandler,
  emailPrefix = '',
  now = new Date().toISOString(),
) {
  const getLogin = (name: keyof typeof TEST_LOGINS) => ({
    ...TEST_LOGINS[name],
    email: emailPrefix + TEST_LOGINS[name].email,
  });
  const shop = await Shop.create(handleRequest, {owner: getLogin('owner')});
  const kemang = await shop.owner.request<Branch>(
    'PATCH',
    `/branches/${shop.branch.id}`,
    {phone: '021-555-0100'},
  );
  const tebet = await shop.addBranch({phone: '021-555-0177'});
  await shop.updateSettings({
    roundingMode: ROUNDING.mode,
    roundingMultiple: ROUNDING.multiple,
    receiptFooter: 'Thank you! Please collect within 30 days.',
    fragrances: FRAGRANCES,
  });
  const ayu = await shop.addEmployee(getLogin('kemangCashier'));
  const budi = await shop.addEmployee(getLogin('kemangSecondCashier'));
  const citra = await shop.addEmployee({
    ...getLogin('tebetCashier'),
    branchId: tebet.id,
  });
  const services = await addServices(shop, tebet);
  const customers = await addCustomers(shop, now);

  const branchSetups = [
    {
      branch: kemang,
      cashiers: [ayu, budi] as const,
      orderCount: 12,
      seed: 2027,
    },
    {branch: tebet, cashiers: [citra] as const, orderCount: 6, seed: 915},
  ];
  for (const {branch, cashiers, orderCount, seed} of branchSetups) {
    const mutations = planBranch({
      branch,
      ownerId: shop.owner.memberId,
      cashierIds: cashiers.map(({memberId}) => memberId),
      services,
      customers,
      deviceCode: await registerPhone(cashiers[0], branch),
      averageDailyOrderCount: orderCount,
      now,
      random: createRandom(seed),
    });
    await pushAsAuthors(shop, [shop.owner, ...cashiers], mutations);
  }
  return Object.assign(shop, {
    secondBranch: tebet,
    employees: {ayu, budi, citra},
    services,
    customers,
  });
}

export type DemoShop = Awaited<ReturnType<typeof createDemoShop>>;
