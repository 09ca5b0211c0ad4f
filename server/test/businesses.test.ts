import {randomUUID} from 'node:crypto';
import {TEMPLATE_STATUSES, type MessageTemplate} from '@kilau/domain';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createOwner,
  createUser,
  type TestOwner,
} from './support';

const app = await buildTestApp();
afterAll(() => app.close());

async function listTemplates(owner: TestOwner): Promise<MessageTemplate[]> {
  return (await owner.get('/templates')).json().templates;
}

async function getDoneTemplate(owner: TestOwner) {
  return (await listTemplates(owner)).find(({status}) => status === 'done');
}

describe('creating a business', () => {
  it('makes the user its owner', async () => {
    const owner = await createOwner(app);

    expect((await owner.get('/me')).json().member).toEqual({
      id: owner.member.id,
      businessId: owner.business.id,
      role: 'owner',
      branchId: null,
      displayName: 'Sari',
    });
  });

  it('starts with rounding off', async () => {
    expect((await createOwner(app)).business.roundingMode).toBe('off');
  });

  it('creates a template for every status', async () => {
    const templates = await listTemplates(await createOwner(app));

    expect(templates).toHaveLength(TEMPLATE_STATUSES.length);
  });

  it("writes the templates in the business's language", async () => {
    const owner = await createOwner(app, {language: 'id'});

    expect((await getDoneTemplate(owner))?.body).toMatch(/^Halo Kak/);
  });

  it('creates one business when the request is sent twice at once', async () => {
    const user = await createUser(app);
    const body = {name: 'Fresh Wash', branchName: 'Kemang'};

    const responses = await Promise.all([
      user.post('/businesses', body),
      user.post('/businesses', body),
    ]);

    expect(responses.map(({statusCode}) => statusCode).sort()).toEqual([
      201, 409,
    ]);
  });
});

describe('branches', () => {
  it('get consecutive codes', async () => {
    const owner = await createOwner(app);

    const branch = await createBranch(owner);

    expect([owner.branch.branchCode, branch.branchCode]).toEqual([
      'BR1',
      'BR2',
    ]);
  });

  it('do not reuse the code of a deactivated branch', async () => {
    const owner = await createOwner(app);
    await owner.delete(`/branches/${(await createBranch(owner)).id}`);

    expect((await createBranch(owner)).branchCode).toBe('BR3');
  });

  it('store a local phone number in international form', async () => {
    const branch = await createBranch(await createOwner(app), {
      phone: '0812-3456-7890',
    });

    expect(branch.phone).toBe('6281234567890');
  });

  it('keep the last one active', async () => {
    const owner = await createOwner(app);

    const response = await owner.patch(`/branches/${owner.branch.id}`, {
      active: false,
    });

    expect(response.json().code).toBe('last_active_branch');
    expect((await owner.get('/branches')).json().branches[0].active).toBe(true);
  });

  it('respond with 404 to an unknown id', async () => {
    const owner = await createOwner(app);

    const response = await owner.patch(`/branches/${randomUUID()}`, {
      name: 'Tebet',
    });

    expect(response.json()).toMatchObject({
      statusCode: 404,
      code: 'branch_not_found',
    });
  });
});

describe('settings', () => {
  it('change only the fields that were sent', async () => {
    const owner = await createOwner(app);
    await owner.patch('/settings', {receiptFooter: 'Thank you'});

    const response = await owner.patch('/settings', {
      roundingMode: 'up',
      roundingMultiple: 1_000,
    });

    expect(response.json()).toMatchObject({
      roundingMode: 'up',
      roundingMultiple: 1_000,
      receiptFooter: 'Thank you',
    });
  });

  it('get a higher version with each change', async () => {
    const owner = await createOwner(app);

    const response = await owner.patch('/settings', {name: 'Cuci Kilat'});

    expect([owner.business.version, response.json().version]).toEqual([1, 2]);
  });

  it.each([0, 250, 10_100, null, '500'])(
    'refuse the rounding multiple %j',
    async roundingMultiple => {
      const owner = await createOwner(app);

      const response = await owner.patch('/settings', {roundingMultiple});

      expect(response.statusCode).toBe(400);
    },
  );

  it('list each fragrance once', async () => {
    const owner = await createOwner(app);

    const response = await owner.patch('/settings', {
      fragrances: ['Sakura', 'Lily, "white"', ' Sakura '],
    });

    expect(response.json().fragrances).toEqual(['Sakura', 'Lily, "white"']);
  });
});

describe('templates', () => {
  it('save a new body', async () => {
    const owner = await createOwner(app);
    const template = await getDoneTemplate(owner);

    await owner.patch(`/templates/${template?.id}`, {
      body: 'Ready: {order_no}',
    });

    expect((await getDoneTemplate(owner))?.body).toBe('Ready: {order_no}');
  });

  it("follow the business's language while they are unedited", async () => {
    const owner = await createOwner(app, {language: 'en'});

    await owner.patch('/settings', {language: 'id'});

    expect((await getDoneTemplate(owner))?.body).toMatch(/^Halo Kak/);
  });

  it("keep the owner's text when the language changes", async () => {
    const owner = await createOwner(app, {language: 'en'});
    const template = await getDoneTemplate(owner);
    await owner.patch(`/templates/${template?.id}`, {body: 'Ready!'});

    await owner.patch('/settings', {language: 'id'});

    expect((await getDoneTemplate(owner))?.body).toBe('Ready!');
  });
});
