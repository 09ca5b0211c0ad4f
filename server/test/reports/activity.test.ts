import type {ActivityEntry} from '@kilau/domain';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
  toUrl,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

const DISCOUNT = {discount: {type: 'amount', value: 5_000}} as const;

it('an entry names its author and a different uploader', async () => {
  const {owner, phone} = await createShop(app);
  const {member} = await createEmployee(owner);
  await phone.saveOrder(DISCOUNT, {memberId: member.id});

  const response = await owner.get('/activity?kind=discountGiven');

  expect(response.json().entries).toMatchObject([
    {
      amount: 5_000,
      orderNumber: 'BR1-20260915-0001',
      memberId: member.id,
      uploaderId: owner.member.id,
      occurredAt: '2026-09-15T03:00:00.000Z',
    },
  ]);
});

it('a resent mutation is logged once', async () => {
  const {owner, phone} = await createShop(app);
  const order = phone.buildOrder(DISCOUNT);

  await phone.push(order);
  await phone.push(order);

  expect((await owner.get('/activity')).json().entries).toHaveLength(1);
});

describe('the log', async () => {
  const {owner, phone} = await createShop(app);
  const branch = await createBranch(owner);
  const employee = await createEmployee(owner, {branchId: branch.id});
  await phone.saveOrder(DISCOUNT, {occurredAt: '2026-09-14T03:00:00Z'});
  await phone
    .createPhone(employee)
    .save('drawer.cashOut', {branchId: branch.id, amount: 1_000, note: 'Bank'});

  async function getPage(query: Record<string, string>) {
    const url = toUrl('/activity', {to: '2026-09-15', ...query});
    const {entries, cursor} = (await owner.get(url)).json<{
      entries: ActivityEntry[];
      cursor: string;
    }>();
    return {kinds: entries.map(entry => entry.kind), cursor};
  }

  it.each<[string, Record<string, string>, string[]]>([
    ['branch', {branchId: branch.id}, ['cashWithdrawn']],
    ['person', {memberId: owner.member.id}, ['discountGiven']],
    ['date', {from: '2026-09-15'}, ['cashWithdrawn']],
  ])('is filtered by %s', async (_description, query, expectedKinds) => {
    expect((await getPage(query)).kinds).toEqual(expectedKinds);
  });

  it('continues with older entries after its cursor', async () => {
    const {cursor} = await getPage({limit: '1'});

    expect((await getPage({cursor})).kinds).toEqual(['discountGiven']);
  });
});
