import {
  calculateDue,
  createOrderLine,
  formatOrderNumber,
  getBusinessDate,
  type Branch,
  type Business,
  type Customer,
  type CustomerFields,
  type MessageTemplate,
  type Mutation,
  type MutationPayloads,
  type MutationType,
  type Order,
  type ProgressStatus,
  type RecordChanges,
  type Service,
  type TemplateStatus,
} from '@kilau/domain';
import {
  buildMutation,
  buildOrderPayload,
  buildPaymentInput,
  createTestId,
  type OrderPayload,
} from '@kilau/domain/testing';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import {signUp, type AccountFields, type MemberAccount} from './accounts';

export interface PushResponse extends RecordChanges {
  epoch: string;
  results: {id: string; syncState: 'synced' | 'failed'; errorCode?: string}[];
}

interface MutationOptions {
  /** The author and uploader. Defaults to the owner. */
  author?: MemberAccount;
  /** Defaults to the current time. */
  occurredAt?: string;
}

interface OrderOptions extends MutationOptions, Partial<OrderPayload> {
  branch?: Branch;
  customer?: Customer;
  service?: Service;
  quantity?: number;
  /** Cash taken when the order is created. */
  paidAmount?: number;
  status?: ProgressStatus;
}

interface ShopOptions {
  name?: string;
  owner?: AccountFields;
  getTime?: () => number;
}

/** Sets up a business through the API, as its owner and another phone would. */
export class Shop {
  private orderCount = 0;
  private readonly installationId = createTestId();
  private defaultCustomer?: Customer;
  private defaultService?: Service;

  private constructor(
    private readonly handleRequest: RequestHandler,
    private readonly getTime: () => number,
    readonly owner: MemberAccount,
    readonly business: Business,
    /** The first branch. */
    readonly branch: Branch,
  ) {}

  static async create(
    handleRequest: RequestHandler,
    {name = 'Fresh Wash', owner, getTime = Date.now}: ShopOptions = {},
  ): Promise<Shop> {
    const account = await signUp(handleRequest, owner);
    const {business, branch, member} = await account.request<{
      business: Business;
      branch: Branch;
      member: {id: string};
    }>('POST', '/businesses', {
      name,
      branchName: 'Kemang',
      branchAddress: 'Jl. Kemang Selatan 5',
      timeZone: 'Asia/Jakarta',
      language: 'en',
    });
    const ownerAccount = {...account, memberId: member.id};
    return new Shop(handleRequest, getTime, ownerAccount, business, branch);
  }

  addBranch(fields: Partial<Branch> = {}) {
    return this.owner.request<Branch>('POST', '/branches', {
      name: 'Tebet',
      address: 'Jl. Tebet Raya 42',
      timeZone: 'Asia/Jakarta',
      ...fields,
    });
  }

  async createInviteCode(branchId = this.branch.id) {
    const {inviteCode} = await this.owner.request<{inviteCode: string}>(
      'POST',
      '/invites',
      {branchId},
    );
    return inviteCode;
  }

  async addEmployee({
    branchId,
    displayName = 'Ayu',
    email,
  }: AccountFields & {branchId?: string} = {}): Promise<MemberAccount> {
    const account = await signUp(this.handleRequest, {displayName, email});
    const {member} = await account.request<{member: {id: string}}>(
      'POST',
      '/invites/redeem',
      {inviteCode: await this.createInviteCode(branchId)},
    );
    return {...account, memberId: member.id};
  }

  updateEmployee(
    {memberId}: MemberAccount,
    changes: {branchId?: string; active?: boolean},
  ) {
    return this.owner.request('PATCH', `/staff/${memberId}`, changes);
  }

  /** Defaults to "Wash per kg" at Rp7,000. */
  addService(fields: Partial<Service> = {}) {
    return this.owner.request<Service>('POST', '/services', {
      name: 'Wash per kg',
      unit: 'kg',
      price: 7_000,
      estimatedDays: 2,
      ...fields,
    });
  }

  updateSettings(changes: Partial<Business>) {
    return this.owner.request<Business>('PATCH', '/settings', changes);
  }

  async updateTemplate(
    status: TemplateStatus,
    changes: Partial<Pick<MessageTemplate, 'body' | 'enabled'>>,
  ) {
    const {templates} = await this.owner.request<{
      templates: MessageTemplate[];
    }>('GET', '/templates');
    const id = templates.find(template => template.status === status)?.id;
    return this.owner.request('PATCH', `/templates/${id}`, changes);
  }

  /** Throws unless every mutation is synced. */
  async pushMutations(mutations: Mutation[], uploader = this.owner) {
    const response = await uploader.request<PushResponse>(
      'POST',
      '/sync/push',
      {mutations},
    );
    const failure = response.results.find(({errorCode}) => errorCode);
    if (failure) {
      const mutation = mutations.find(({id}) => id === failure.id);
      throw new Error(`${failure.errorCode}: ${JSON.stringify(mutation)}`);
    }
    return response;
  }

  /** Pushes one mutation. Returns its id and the records that it affected. */
  async push<Type extends MutationType>(
    type: Type,
    payload: MutationPayloads[Type],
    {author = this.owner, occurredAt = this.getNow()}: MutationOptions = {},
  ) {
    const {memberId} = author;
    const mutation = buildMutation(type, payload, {memberId, occurredAt});
    const response = await this.pushMutations([mutation as Mutation], author);
    return {id: mutation.id, ...response};
  }

  /** Defaults to "Sari Wulandari", with a phone number and an address. */
  async addCustomer(fields: Partial<CustomerFields> = {}) {
    const {customers} = await this.push('customer.create', {
      name: 'Sari Wulandari',
      phone: '6281255500142',
      address: 'Jl. Kemang Raya 18',
      note: '',
      ...fields,
    });
    return customers[0] as Customer;
  }

  /** Defaults to an unpaid order of Rp50,000: 5 kg of "Wash & iron" for "Sari Wulandari". */
  async addOrder({
    branch = this.branch,
    customer,
    service,
    quantity = 5,
    paidAmount,
    status,
    author,
    occurredAt = this.getNow(),
    ...overrides
  }: OrderOptions = {}): Promise<Order> {
    customer ??= this.defaultCustomer ??= await this.addCustomer();
    service ??= this.defaultService ??= await this.addService({
      name: 'Wash & iron',
      price: 10_000,
    });
    const line = {id: createTestId(), service, branchId: branch.id};
    const payload = buildOrderPayload({
      orderNumber: await this.createOrderNumber(branch, occurredAt),
      branchId: branch.id,
      customerId: customer.id,
      lines: [createOrderLine({...line, measurement: quantity})],
      payment: paidAmount ? buildPaymentInput(paidAmount) : null,
      ...calculateDue([service], occurredAt, branch.timeZone),
      ...overrides,
    });
    const options = {author, occurredAt};
    const {id: orderId} = await this.push('order.create', payload, options);
    if (status && status !== 'received') {
      await this.push('status.change', {orderId, toStatus: status}, options);
    }
    return this.getOrder(orderId);
  }

  getOrder(orderId: string) {
    return this.owner.request<Order>('GET', `/orders/${orderId}`);
  }

  /** The latest orders of all branches, newest first. */
  async listOrders() {
    const {orders} = await this.owner.request<{orders: Order[]}>(
      'GET',
      '/orders',
    );
    return orders;
  }

  private getNow() {
    return new Date(this.getTime()).toISOString();
  }

  /** Takes a device code, so that a phone under test never repeats the number. */
  private async createOrderNumber(branch: Branch, occurredAt: string) {
    const {deviceCode} = await this.owner.request<{deviceCode: string}>(
      'PUT',
      `/devices/${this.installationId}`,
    );
    return formatOrderNumber({
      branchCode: branch.branchCode,
      businessDate: getBusinessDate(occurredAt, branch.timeZone),
      deviceCode,
      sequenceNumber: ++this.orderCount,
    });
  }
}
