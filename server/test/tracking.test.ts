import {
  buildPaymentInput,
  createTestTrackingToken,
} from '@kilau/domain/testing';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {buildAppForTest, buildTestApp} from './support';
import {createShop, type Shop} from './support/shop';

const app = await buildTestApp();
afterAll(() => app.close());

let shop: Shop;
let trackingToken: string;
beforeEach(async () => {
  shop = await createShop(app);
  trackingToken = createTestTrackingToken();
});

const openPage = () => app.inject(`/t/${trackingToken}`);

/** The words that a visitor sees. */
async function readPage(): Promise<string> {
  const {body} = await openPage();
  return body
    .replace(/<head>.*<\/head>/s, '')
    .replace(/(\s*<[^>]*>\s*)+/g, ' ');
}

describe('an order', () => {
  it('shows its status and due date', async () => {
    await shop.phone.saveOrder({trackingToken, dueDate: '2026-09-17'});

    expect(await readPage()).toContain(
      'We have your laundry Due Thursday, 17 Sep 2026',
    );
  });

  it("shows an express order's due time in the branch's time zone", async () => {
    await shop.phone.saveOrder({
      trackingToken,
      dueDate: '2026-09-16',
      dueAt: '2026-09-15T23:30:00.000Z',
    });

    expect(await readPage()).toContain('Wednesday, 16 Sep 2026 · 06:30');
  });

  it('shows its lines, stored total and balance', async () => {
    await shop.phone.saveOrder({
      trackingToken,
      lines: [shop.phone.buildLine({quantity: 2.5, unitPrice: 7_000})],
      rounding: {mode: 'up', multiple: 1_000},
      payment: buildPaymentInput(10_000),
    });

    expect(await readPage()).toContain(
      'Wash per kg 2.5 kg × Rp7,000 Rp17,500 Subtotal Rp17,500 Rounding +Rp500 Total Rp18,000 Paid Rp10,000 Left to pay Rp8,000',
    );
  });

  it("shows the branch's contact", async () => {
    await shop.owner.patch(`/branches/${shop.owner.branch.id}`, {
      phone: '6281255500100',
    });
    await shop.phone.saveOrder({trackingToken});

    expect(await readPage()).toContain(
      'Kemang Jl. Kemang Raya 10 0812-5550-0100 WhatsApp Call',
    );
  });

  it("is in the business's language", async () => {
    await shop.owner.patch('/settings', {language: 'id'});
    await shop.phone.saveOrder({trackingToken});

    expect(await readPage()).toContain('Sisa tagihan Rp50.000');
  });

  it('escapes text that users typed', async () => {
    const lines = [
      shop.phone.buildLine({serviceName: '<script>alert(1)</script>'}),
    ];
    await shop.phone.saveOrder({trackingToken, lines});

    expect((await openPage()).body).not.toContain('<script');
  });

  it('weighs under 30 KB with the most lines and the longest names', async () => {
    const lines = Array.from({length: 100}, () =>
      shop.phone.buildLine({serviceName: 'a'.repeat(100)}),
    );
    await shop.phone.saveOrder({trackingToken, lines});

    expect((await openPage()).rawPayload.length).toBeLessThan(30_000);
  });

  it('is found by a token in upper case', async () => {
    trackingToken = trackingToken.toUpperCase();
    await shop.phone.saveOrder({trackingToken});

    expect((await openPage()).statusCode).toBe(200);
  });

  it('is not indexed', async () => {
    await shop.phone.saveOrder({trackingToken});

    expect((await openPage()).headers['x-robots-tag']).toContain('noindex');
  });
});

describe('the customer', () => {
  it.each([
    ['Dewi Lestari', 'Dewi'],
    ['Bu Siti Rahma', 'Bu Siti'],
  ])('%s is greeted as %s', async (name, firstName) => {
    const customerId = await shop.phone.saveCustomer(name);
    await shop.phone.saveOrder({trackingToken, customerId});

    expect(await readPage()).toContain(`Hi, ${firstName} We have`);
  });

  it('has no surname, phone number or order note on the page', async () => {
    await shop.phone.saveOrder({trackingToken, note: 'Gate code'});

    expect((await openPage()).body).not.toMatch(/Lestari|3456|Gate code/);
  });
});

describe('a void or corrected order', () => {
  async function correctOrder(
    orderId: string,
    customerId: string,
    quantity: number,
  ) {
    const lines = [shop.phone.buildLine({quantity})];
    const replacement = shop.phone.buildOrderPayload({customerId, lines});
    return shop.phone.save('order.correct', {
      orderId,
      reason: 'Mistake',
      replacement,
    });
  }

  it('asks for no money once it is void', async () => {
    const orderId = await shop.phone.saveOrder({trackingToken});
    await shop.phone.save('order.void', {orderId, reason: 'Duplicate'});

    const text = await readPage();

    expect(text).toContain('This order was cancelled');
    expect(text).not.toContain('Rp');
  });

  it("shows the latest correction under the first receipt's link", async () => {
    const orderId = await shop.phone.saveOrder({trackingToken});
    await correctOrder(
      await correctOrder(orderId, shop.customerId, 4),
      shop.customerId,
      3,
    );

    expect(await readPage()).toMatch(
      /The shop corrected this order.*Total Rp30,000/,
    );
  });

  it('does not reveal a correction that belongs to another customer', async () => {
    const orderId = await shop.phone.saveOrder({trackingToken});
    await correctOrder(orderId, await shop.phone.saveCustomer('Rudi'), 4);

    expect(await readPage()).toContain('Hi, Dewi This order was cancelled');
  });
});

describe('a request', () => {
  it.each(['0'.repeat(32), 'not-a-token%00'])(
    'for the unknown token %s gets a friendly 404',
    async token => {
      const response = await app.inject(`/t/${token}`);

      expect(response.statusCode).toBe(404);
      expect(response.body).toContain('may not have been uploaded yet');
    },
  );

  it("for an unknown token is answered in the browser's language", async () => {
    const response = await app.inject({
      url: `/t/${trackingToken}`,
      headers: {'accept-language': 'id-ID,id;q=0.9'},
    });

    expect(response.body).toContain('mungkin belum diunggah');
  });

  it('beyond the rate limit gets a page that says to wait', async () => {
    const limitedApp = await buildAppForTest({
      environment: {IP_RATE_LIMIT: '1'},
    });
    await limitedApp.inject(`/t/${trackingToken}`);

    const response = await limitedApp.inject(`/t/${createTestTrackingToken()}`);

    expect(response.statusCode).toBe(429);
    expect(response.body).toContain('Please wait a moment');
  });

  it('is logged without its token', async () => {
    let log = '';
    const loggingApp = await buildAppForTest({
      environment: {LOG_LEVEL: 'debug'},
      logStream: {write: line => (log += line)},
    });

    await loggingApp.inject(`/t/${trackingToken}`);

    expect(log).toContain('/t/:trackingToken');
    expect(log).not.toContain(trackingToken);
  });
});

describe('the guest role', () => {
  function queryWithToken(token: string, statement: string) {
    return app.database.runAsGuest(async ({client}) => {
      await client.query(
        "SELECT set_config('kilau.tracking_token', $1, true)",
        [token],
      );
      return client.query(statement);
    });
  }

  const TABLES = [
    'orders',
    'order_lines',
    'status_events',
    'customers',
    'branches',
  ];

  it.each(TABLES)('reads no row of %s without a token', async table => {
    await shop.phone.saveOrder({trackingToken});

    expect(
      (await queryWithToken('', `SELECT business_id FROM ${table}`)).rowCount,
    ).toBe(0);
  });

  it.each(TABLES)("reads only the token's row of %s", async table => {
    await shop.phone.saveOrder({trackingToken});
    await shop.phone.saveOrder({
      customerId: await shop.phone.saveCustomer('Rudi'),
    });

    expect(
      (await queryWithToken(trackingToken, `SELECT business_id FROM ${table}`))
        .rowCount,
    ).toBe(1);
  });

  it.each(['phone FROM customers', 'note FROM orders', 'amount FROM payments'])(
    'cannot select %s',
    async columns => {
      await expect(
        queryWithToken(trackingToken, `SELECT ${columns}`),
      ).rejects.toThrow('permission denied');
    },
  );
});
