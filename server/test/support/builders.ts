import {randomUUID} from 'node:crypto';
import type {Branch, Business, Service} from '@kilau/domain';
import type {FastifyInstance, LightMyRequestResponse} from 'fastify';
import type {CurrentMember, Identity} from '../../src/database/database';
import {createApiClient, type ApiClient} from './apiClient';

export interface TestUser extends ApiClient {
  app: FastifyInstance;
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
  identity: Identity;
}

export interface TestMember extends TestUser {
  member: CurrentMember;
}

export interface TestOwner extends TestMember {
  business: Business;
  /** The business's first branch. */
  branch: Branch;
}

/** Returns the body of a set-up request, or throws if the request failed. */
export function readSuccess<Body>(response: LightMyRequestResponse): Body {
  if (response.statusCode >= 300) {
    throw new Error(`Set-up request failed: ${response.body}`);
  }
  return response.json<Body>();
}

export async function createUser(
  app: FastifyInstance,
  displayName = 'Sari',
): Promise<TestUser> {
  const email = `${randomUUID()}@example.test`;
  const password = randomUUID();
  const tokens = readSuccess<{accessToken: string; refreshToken: string}>(
    await createApiClient(app).post('/auth/signup', {
      email,
      password,
      displayName,
    }),
  );
  return {
    ...createApiClient(app, tokens.accessToken),
    ...tokens,
    app,
    email,
    password,
    identity: app.jwt.verify<Identity>(tokens.accessToken),
  };
}

/** Signs up Sari, who creates Fresh Wash with one branch in Jakarta. */
export async function createOwner(
  app: FastifyInstance,
  businessFields: object = {},
): Promise<TestOwner> {
  const user = await createUser(app);
  const response = await user.post('/businesses', {
    name: 'Fresh Wash',
    branchName: 'Kemang',
    branchAddress: 'Jl. Kemang Raya 10',
    timeZone: 'Asia/Jakarta',
    ...businessFields,
  });
  return {
    ...user,
    ...readSuccess<Pick<TestOwner, 'business' | 'branch' | 'member'>>(response),
  };
}

export async function createBranch(owner: TestOwner, fields: object = {}) {
  return readSuccess<Branch>(
    await owner.post('/branches', {
      name: 'Tebet',
      address: 'Jl. Tebet Barat 5',
      timeZone: 'Asia/Jakarta',
      ...fields,
    }),
  );
}

export async function createInviteCode(
  owner: TestOwner,
  branchId = owner.branch.id,
): Promise<string> {
  const response = await owner.post('/invites', {branchId});
  return readSuccess<{inviteCode: string}>(response).inviteCode;
}

export async function createEmployee(
  owner: TestOwner,
  {branchId = owner.branch.id, displayName = 'Budi'} = {},
): Promise<TestMember> {
  const user = await createUser(owner.app, displayName);
  const inviteCode = await createInviteCode(owner, branchId);
  const response = await user.post('/invites/redeem', {inviteCode});
  return {...user, ...readSuccess<Pick<TestMember, 'member'>>(response)};
}

export async function createService(owner: TestOwner, fields: object = {}) {
  return readSuccess<Service>(
    await owner.post('/services', {
      name: 'Wash per kg',
      unit: 'kg',
      price: 7_000,
      estimatedDays: 2,
      ...fields,
    }),
  );
}
