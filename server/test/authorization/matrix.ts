import {randomUUID} from 'node:crypto';
import type {LightMyRequestResponse} from 'fastify';
import {uploadFile} from '../support/spreadsheets';
import type {Caller, Scenario} from './scenario';

/**
 * The outcome for each caller: signed out, deactivated member, another
 * business's owner, another branch's employee, employee, owner. A string is the
 * `errorCode` of a mutation in a 200 response.
 */
type Outcomes = (number | string)[];

interface MatrixRow {
  outcomes: Outcomes;
  send(caller: Caller, scenario: Scenario): Promise<LightMyRequestResponse>;
}

const createRow = (outcomes: Outcomes, send: MatrixRow['send']) => ({
  outcomes,
  send,
});

const forAnyone = (statusCode: number) => Array<number>(6).fill(statusCode);
const forUsers = (statusCode: number) => [
  401,
  ...forAnyone(statusCode).slice(1),
];
/** Each caller reaches only their own business. */
const FOR_MEMBERS = [401, 403, 200, 200, 200, 200];
const FOR_OWNERS = [401, 403, 200, 403, 403, 200];
const CREATED_BY_OWNERS = [401, 403, 201, 403, 403, 201];
/** The request names a record of the scenario's business. */
const FOR_ITS_OWNER = [401, 403, 404, 403, 403, 200];

const RANGE = 'from=2026-09-15&to=2026-09-15';
const NEW_SERVICE = {name: 'Shoes', unit: 'item', price: 1, estimatedDays: 1};

const ACCOUNT_ROWS = {
  'GET /health': createRow(forAnyone(200), caller => caller.get('/health')),
  'POST /auth/signup': createRow(forAnyone(201), caller =>
    caller.post('/auth/signup', {
      email: `${randomUUID()}@example.test`,
      password: randomUUID(),
      displayName: 'Rudi',
    }),
  ),
  'POST /auth/signin': createRow(forAnyone(200), (caller, {callers: {owner}}) =>
    caller.post('/auth/signin', {email: owner.email, password: owner.password}),
  ),
  'POST /auth/refresh': createRow(forUsers(200), caller =>
    caller.post('/auth/refresh', {refreshToken: caller.refreshToken ?? ''}),
  ),
  'POST /auth/signout': createRow(forAnyone(204), caller =>
    caller.post('/auth/signout', {refreshToken: caller.refreshToken ?? ''}),
  ),
  'POST /auth/password-reset': createRow(forAnyone(204), (caller, {callers}) =>
    caller.post('/auth/password-reset', {email: callers.owner.email}),
  ),
  'POST /auth/password-reset/confirm': createRow(
    forAnyone(400),
    (caller, {callers}) =>
      caller.post('/auth/password-reset/confirm', {
        email: callers.owner.email,
        code: '',
        password: randomUUID(),
      }),
  ),
  'GET /me': createRow(forUsers(200), caller => caller.get('/me')),
  'DELETE /me': createRow(forUsers(204), caller =>
    caller.delete('/me', {password: caller.password}),
  ),
  'POST /me/password': createRow(forUsers(204), caller =>
    caller.post('/me/password', {
      currentPassword: caller.password,
      newPassword: randomUUID(),
    }),
  ),
  'POST /businesses': createRow([401, 201, 409, 409, 409, 409], caller =>
    caller.post('/businesses', {name: 'Cuci Kilat', branchName: 'Depok'}),
  ),
  'POST /invites/redeem': createRow(
    [401, 200, 409, 409, 409, 409],
    async (caller, scenario) =>
      caller.post('/invites/redeem', {
        inviteCode: await scenario.createInviteCode(),
      }),
  ),
};

const SETTINGS_ROWS = {
  'PUT /devices/{installationId}': createRow(FOR_MEMBERS, caller =>
    caller.put(`/devices/${randomUUID()}`),
  ),
  'GET /devices': createRow(FOR_OWNERS, caller => caller.get('/devices')),
  'GET /branches': createRow(FOR_MEMBERS, caller => caller.get('/branches')),
  'POST /branches': createRow(CREATED_BY_OWNERS, caller =>
    caller.post('/branches', {
      name: 'Depok',
      address: '',
      timeZone: 'Asia/Jakarta',
    }),
  ),
  'PATCH /branches/{id}': createRow(FOR_ITS_OWNER, (caller, {branchId}) =>
    caller.patch(`/branches/${branchId}`, {name: 'Depok'}),
  ),
  'DELETE /branches/{id}': createRow(FOR_ITS_OWNER, (caller, {branchId}) =>
    caller.delete(`/branches/${branchId}`),
  ),
  'GET /staff': createRow(FOR_OWNERS, caller => caller.get('/staff')),
  'PATCH /staff/{memberId}': createRow(FOR_ITS_OWNER, (caller, {memberId}) =>
    caller.patch(`/staff/${memberId}`, {active: false}),
  ),
  'GET /invites': createRow(FOR_OWNERS, caller => caller.get('/invites')),
  'POST /invites': createRow(
    [401, 403, 404, 403, 403, 201],
    (caller, {branchId}) => caller.post('/invites', {branchId}),
  ),
  'DELETE /invites/{inviteCode}': createRow(
    [401, 403, 404, 403, 403, 204],
    async (caller, scenario) =>
      caller.delete(`/invites/${await scenario.createInviteCode()}`),
  ),
  'GET /services': createRow(FOR_MEMBERS, caller => caller.get('/services')),
  'POST /services': createRow(CREATED_BY_OWNERS, caller =>
    caller.post('/services', NEW_SERVICE),
  ),
  'POST /services/batch': createRow(CREATED_BY_OWNERS, caller =>
    caller.post('/services/batch', {services: [NEW_SERVICE]}),
  ),
  'PATCH /services/{id}': createRow(FOR_ITS_OWNER, (caller, {service}) =>
    caller.patch(`/services/${service.id}`, {price: 1}),
  ),
  'DELETE /services/{id}': createRow(FOR_ITS_OWNER, (caller, {service}) =>
    caller.delete(`/services/${service.id}`),
  ),
  'GET /settings': createRow(FOR_OWNERS, caller => caller.get('/settings')),
  'PATCH /settings': createRow(FOR_OWNERS, caller =>
    caller.patch('/settings', {roundingMode: 'up'}),
  ),
  'GET /templates': createRow(FOR_MEMBERS, caller => caller.get('/templates')),
  'PATCH /templates/{id}': createRow(FOR_ITS_OWNER, (caller, {templateId}) =>
    caller.patch(`/templates/${templateId}`, {enabled: true}),
  ),
};

const BOOK_ROWS = {
  'POST /sync/push': createRow(
    [401, 403, 'invalid_mutation', 'order_not_found', 200, 200],
    (caller, {phone, order}) => {
      const mutation = phone.buildMutation('payment.create', {
        orderId: order.id,
        amount: 1_000,
        method: 'cash',
      });
      return caller.post('/sync/push', {mutations: [mutation]});
    },
  ),
  // Another business's owner gets their own records and no orders.
  'GET /sync/pull': createRow(
    [401, 403, 200, 403, 200, 200],
    (caller, {branchId}) => caller.get(`/sync/pull?branchId=${branchId}`),
  ),
  'GET /sync/events': createRow(FOR_MEMBERS, async caller => {
    const response = await caller.send({
      url: '/sync/events',
      payloadAsStream: true,
    });
    response.stream().destroy();
    return response;
  }),
  'GET /orders': createRow(FOR_MEMBERS, caller => caller.get('/orders')),
  'GET /orders/{id}': createRow(
    [401, 403, 404, 404, 200, 200],
    (caller, {order}) => caller.get(`/orders/${order.id}`),
  ),
  'DELETE /customers/{id}': createRow(
    [401, 403, 404, 200, 200, 200],
    (caller, {customerId}) => caller.delete(`/customers/${customerId}`),
  ),
  'GET /reports': createRow(FOR_OWNERS, caller =>
    caller.get(`/reports?${RANGE}`),
  ),
  'GET /reports/payments': createRow(FOR_OWNERS, caller =>
    caller.get(`/reports/payments?method=cash&${RANGE}`),
  ),
  'GET /activity': createRow(FOR_OWNERS, caller => caller.get('/activity')),
  'POST /imports/customers': createRow(FOR_OWNERS, caller =>
    uploadFile(caller, '/imports/customers', 'name\nRudi'),
  ),
  'POST /imports/services': createRow(FOR_OWNERS, caller =>
    uploadFile(caller, '/imports/services', 'name,unit,price\nShoes,item,1000'),
  ),
  'GET /exports/{kind}': createRow(FOR_OWNERS, caller =>
    caller.get(`/exports/orders?format=csv&${RANGE}`),
  ),
};

/** Anyone who holds the token may see these, so they show the shop's records. */
export const TRACKING_ROWS: Record<string, MatrixRow> = {
  'GET /t/{trackingToken}': createRow(forAnyone(200), (caller, {order}) =>
    caller.get(`/t/${order.trackingToken}`),
  ),
  'GET /t/fonts/{fileName}': createRow(forAnyone(200), caller =>
    caller.get('/t/fonts/PlusJakartaSans-Bold.woff2'),
  ),
};

export const MATRIX: Record<string, MatrixRow> = {
  ...ACCOUNT_ROWS,
  ...SETTINGS_ROWS,
  ...BOOK_ROWS,
  ...TRACKING_ROWS,
};
