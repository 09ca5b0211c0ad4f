import {buildPaymentInput} from '@kilau/domain/testing';
import type {FastifyInstance} from 'fastify';
import {
  createApiClient,
  createBranch,
  createEmployee,
  createInviteCode,
  createOwner,
  createService,
  type ApiClient,
} from '../support';
import {createShop} from '../support/shop';

/** Part of the name of every record that the whole business shares. */
export const BUSINESS_MARKER = 'BusinessMarker';
/** The number of the order, which belongs to the first branch. */
export const BRANCH_MARKER = 'BranchMarker';

export type Caller = ApiClient & {
  email?: string;
  password?: string;
  refreshToken?: string;
};

/** A business with two branches, and everyone who might call its routes. */
export async function createScenario(app: FastifyInstance) {
  const {owner, phone} = await createShop(app);
  const secondBranch = await createBranch(owner, {name: BUSINESS_MARKER});
  const [employee, otherBranchEmployee, deactivatedMember, otherOwner] =
    await Promise.all([
      createEmployee(owner, {displayName: BUSINESS_MARKER}),
      createEmployee(owner, {branchId: secondBranch.id}),
      createEmployee(owner),
      createOwner(app),
    ]);
  await owner.patch(`/staff/${deactivatedMember.member.id}`, {active: false});
  await owner.patch('/settings', {name: BUSINESS_MARKER});
  const [template] = (await owner.get('/templates')).json().templates;
  await owner.patch(`/templates/${template.id}`, {body: BUSINESS_MARKER});
  const orderId = await phone.saveOrder({
    orderNumber: BRANCH_MARKER,
    payment: buildPaymentInput(10_000),
  });

  const callers = {
    signedOut: createApiClient(app),
    deactivatedMember,
    otherOwner,
    otherBranchEmployee,
    employee,
    // Last, because an owner's request may delete what the others refer to.
    owner,
  } satisfies Record<string, Caller>;

  return {
    callers,
    phone,
    branchId: owner.branch.id,
    memberId: employee.member.id,
    templateId: String(template.id),
    service: await createService(owner, {name: BUSINESS_MARKER}),
    customerId: await phone.saveCustomer(BUSINESS_MARKER),
    order: await phone.getOrder(orderId),
    createInviteCode: () => createInviteCode(owner),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
