import type {
  Mutation,
  MutationPayloads,
  MutationType,
  Order,
  Report,
  Service,
} from '@kilau/domain';
import {
  buildLine,
  buildMutation,
  buildOrderPayload,
  type EnvelopeOverrides,
  type OrderPayload,
} from '@kilau/domain/testing';
import type {FastifyInstance} from 'fastify';
import type {PullResponse, PushResponse} from '../../src/modules/sync/schemas';
import {
  createOwner,
  createService,
  readSuccess,
  type TestMember,
  type TestOwner,
} from './builders';

export function toUrl(path: string, query: Record<string, string | undefined>) {
  const entries = Object.entries(query).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return `${path}?${new URLSearchParams(entries).toString()}`;
}

interface OrderDefaults {
  branchId: string;
  customerId: string;
  serviceId: string;
}

/** A member's phone. Its mutations are dated 15 September 2026 by default. */
export class TestPhone {
  constructor(
    readonly user: TestMember,
    readonly defaults: OrderDefaults,
  ) {}

  buildMutation<Type extends MutationType>(
    type: Type,
    payload: MutationPayloads[Type],
    overrides?: EnvelopeOverrides,
  ): Mutation<Type> {
    const memberId = this.user.member.id;
    return buildMutation(type, payload, {memberId, ...overrides});
  }

  /** Defaults to 5 kg at Rp10,000. */
  buildLine(overrides?: Parameters<typeof buildLine>[0]) {
    return buildLine({serviceId: this.defaults.serviceId, ...overrides});
  }

  /** Defaults to an unpaid order of Rp50,000. */
  buildOrderPayload(overrides?: Partial<OrderPayload>): OrderPayload {
    const {branchId, customerId} = this.defaults;
    const lines = [this.buildLine()];
    return buildOrderPayload({branchId, customerId, lines, ...overrides});
  }

  buildOrder(overrides?: Partial<OrderPayload>, envelope?: EnvelopeOverrides) {
    const payload = this.buildOrderPayload(overrides);
    return this.buildMutation('order.create', payload, envelope);
  }

  async push(...mutations: object[]): Promise<PushResponse> {
    return readSuccess(await this.user.post('/sync/push', {mutations}));
  }

  /** Pushes a mutation that must succeed, and returns its id. */
  async save<Type extends MutationType>(
    type: Type,
    payload: MutationPayloads[Type],
    overrides?: EnvelopeOverrides,
  ): Promise<string> {
    const mutation = this.buildMutation(type, payload, overrides);
    const {results} = await this.push(mutation);
    if (results[0]?.syncState !== 'synced') {
      throw new Error(`${type} failed with ${results[0]?.errorCode}`);
    }
    return mutation.id;
  }

  saveOrder(overrides?: Partial<OrderPayload>, envelope?: EnvelopeOverrides) {
    const payload = this.buildOrderPayload(overrides);
    return this.save('order.create', payload, envelope);
  }

  saveCustomer(name: string, phone: string | null = null) {
    return this.save('customer.create', {name, phone, address: '', note: ''});
  }

  async pull(since?: string): Promise<PullResponse> {
    const {branchId} = this.defaults;
    return readSuccess(
      await this.user.get(toUrl('/sync/pull', {since, branchId})),
    );
  }

  async getOrder(id: string): Promise<Order> {
    return readSuccess(await this.user.get(`/orders/${id}`));
  }

  async getReport({
    from = '2026-09-15',
    to = from,
    branch,
  }: {from?: string; to?: string; branch?: string} = {}): Promise<Report> {
    return readSuccess(
      await this.user.get(toUrl('/reports', {from, to, branch})),
    );
  }

  /** The same shop on the phone of `user`, in that member's branch. */
  createPhone(user: TestMember): TestPhone {
    const branchId = user.member.branchId ?? this.defaults.branchId;
    return new TestPhone(user, {...this.defaults, branchId});
  }
}

export interface Shop {
  owner: TestOwner;
  service: Service;
  customerId: string;
  /** The owner's phone. */
  phone: TestPhone;
}

/** A business with one branch, one service and the customer Dewi Lestari. */
export async function createShop(app: FastifyInstance): Promise<Shop> {
  const owner = await createOwner(app);
  const service = await createService(owner);
  const defaults = {branchId: owner.branch.id, serviceId: service.id};
  const customerId = await new TestPhone(owner, {
    ...defaults,
    customerId: '',
  }).saveCustomer('Dewi Lestari', '6281234567890');
  const phone = new TestPhone(owner, {...defaults, customerId});
  return {owner, service, customerId, phone};
}
