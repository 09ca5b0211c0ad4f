import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createEmployee,
  createOwner,
  type TestMember,
} from './support';

const app = await buildTestApp();
afterAll(() => app.close());

async function getDeviceCode(
  member: TestMember,
  installationId = randomUUID(),
) {
  return (await member.put(`/devices/${installationId}`)).json().deviceCode;
}

describe('device codes', () => {
  it('are distinct for phones that register at once', async () => {
    const owner = await createOwner(app);

    const deviceCodes = await Promise.all(
      [1, 2, 3].map(() => getDeviceCode(owner)),
    );

    expect(deviceCodes.sort()).toEqual(['', 'B', 'C']);
  });

  it('stay with the installation when another member signs in', async () => {
    const owner = await createOwner(app);
    const installationId = randomUUID();
    await getDeviceCode(owner);
    await getDeviceCode(owner, installationId);

    expect(
      await getDeviceCode(await createEmployee(owner), installationId),
    ).toBe('B');
  });

  it('are counted for each business', async () => {
    await getDeviceCode(await createOwner(app));

    expect(await getDeviceCode(await createOwner(app))).toBe('');
  });
});
