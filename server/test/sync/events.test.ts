import {get, type IncomingMessage} from 'node:http';
import type {FastifyInstance} from 'fastify';
import {afterAll, expect, it, onTestFinished, vi} from 'vitest';
import {
  buildAppForTest,
  buildIsolatedApp,
  buildTestApp,
  createEmployee,
  createShop,
  terminateConnections,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

const WAIT_OPTIONS = {timeout: 30_000, interval: 10};

async function openStream(server: FastifyInstance, accessToken: string) {
  if (!server.server.listening) {
    await server.listen({host: '127.0.0.1', port: 0});
  }
  const headers = {
    authorization: `Bearer ${accessToken}`,
    origin: 'http://localhost',
  };
  const response = await new Promise<IncomingMessage>(resolve => {
    const url = `${server.listeningOrigin}/sync/events`;
    const request = get(url, {headers}, resolve);
    onTestFinished(() => void request.destroy());
  });
  let text = '';
  response.on('data', (chunk: Buffer) => (text += chunk.toString()));
  const countChanges = () => text.split('event: changed').length - 1;
  return {
    response,
    getText: () => text,
    countChanges,
    waitForChanges: (count: number) =>
      vi.waitUntil(() => countChanges() >= count, WAIT_OPTIONS),
    waitForEnd: () => vi.waitUntil(() => response.complete, WAIT_OPTIONS),
  };
}

it('a stream starts with a heartbeat', async () => {
  const {owner} = await createShop(app);

  const stream = await openStream(app, owner.accessToken);

  await expect.poll(stream.getText).toBe('event: heartbeat\ndata: {}\n\n');
});

it('a stream keeps the CORS header', async () => {
  const {owner} = await createShop(app);

  const {response} = await openStream(app, owner.accessToken);

  expect(response.headers['access-control-allow-origin']).toBe('*');
});

it('a push to another server instance reaches the stream', async () => {
  const {owner, phone} = await createShop(app);
  const stream = await openStream(await buildAppForTest({}), owner.accessToken);

  await phone.saveOrder();

  await expect(stream.waitForChanges(1)).resolves.toBe(true);
});

it("another business's change does not reach the stream", async () => {
  const [quietShop, busyShop] = [await createShop(app), await createShop(app)];
  const quietStream = await openStream(app, quietShop.owner.accessToken);
  const busyStream = await openStream(app, busyShop.owner.accessToken);

  await busyShop.phone.saveOrder();
  await busyStream.waitForChanges(1);

  expect(quietStream.countChanges()).toBe(0);
});

it('a stream ends when its access token expires', async () => {
  const {owner} = await createShop(app);
  const {userId, sessionId} = owner.identity;
  const accessToken = app.jwt.sign({userId, sessionId}, {expiresIn: '3s'});

  const stream = await openStream(app, accessToken);
  await stream.waitForEnd();

  expect(stream.getText()).toContain('heartbeat');
});

it('a stream ends when its member is deactivated', async () => {
  const {owner} = await createShop(app);
  const employee = await createEmployee(owner);
  const stream = await openStream(app, employee.accessToken);

  await owner.patch(`/staff/${employee.member.id}`, {active: false});

  await expect(stream.waitForEnd()).resolves.toBe(true);
});

it('a stream ends when its session signs out', async () => {
  const {owner} = await createShop(app);
  const stream = await openStream(app, owner.accessToken);

  await owner.post('/auth/signout', {refreshToken: owner.refreshToken});

  await expect(stream.waitForEnd()).resolves.toBe(true);
});

it('an open stream does not delay a shutdown', async () => {
  const {owner} = await createShop(app);
  const server = await buildTestApp();
  const stream = await openStream(server, owner.accessToken);

  await server.close();

  await expect(stream.waitForEnd()).resolves.toBe(true);
});

it('a stream keeps working after the database connections were terminated', async () => {
  const server = await buildIsolatedApp();
  const {owner, phone} = await createShop(server);
  const stream = await openStream(server, owner.accessToken);
  await terminateConnections(server);
  // The reconnection reports a change, since one may have been missed.
  await stream.waitForChanges(1);

  await phone.saveOrder();

  await expect(stream.waitForChanges(2)).resolves.toBe(true);
});
