import {
  applyMutation,
  canAccessBranch,
  getMutationReferences,
  LIMITS,
  MUTATION_TYPES,
  type Member,
  type Mutation,
  type MutationErrorCode,
} from '@kilau/domain';

import {
  HttpError,
  requireMember,
  type RouteRequest,
  type Routes,
} from '../route';
import {saveRecord, type Tenant} from '../state';

/** Returns `undefined` when the mutation is synced. */
function saveMutation(
  tenant: Tenant,
  uploader: Member,
  mutation: Mutation,
): MutationErrorCode | undefined {
  if (tenant.appliedMutationIds.has(mutation.id)) {
    return undefined;
  }
  if (
    !MUTATION_TYPES.includes(mutation.type) ||
    !tenant.members.has(mutation.memberId)
  ) {
    return 'invalid_mutation';
  }
  const result = applyMutation(mutation, {
    uploader,
    business: tenant.business,
    getBranch: id => tenant.branches.get(id),
    getService: id => tenant.services.get(id),
    getCustomer: id => tenant.customers.get(id),
    getOrder: id => findVisible(tenant.orders, id, uploader),
    getExpense: id => findVisible(tenant.expenses, id, uploader),
    getDrawerEvent: id => findVisible(tenant.drawerEvents, id, uploader),
  });
  if (!result.applied) {
    return result.errorCode;
  }
  const {services, customers, orders, expenses, drawerEvents} = result.changes;
  services.forEach(record => saveRecord(tenant, tenant.services, record));
  customers.forEach(record => saveRecord(tenant, tenant.customers, record));
  orders.forEach(record => saveRecord(tenant, tenant.orders, record));
  expenses.forEach(record => saveRecord(tenant, tenant.expenses, record));
  drawerEvents.forEach(record =>
    saveRecord(tenant, tenant.drawerEvents, record),
  );
  tenant.appliedMutationIds.add(mutation.id);
  return undefined;
}

function findVisible<Stored extends {branchId: string}>(
  table: Map<string, Stored>,
  id: string,
  member: Member,
) {
  const record = table.get(id);
  return record && canAccessBranch(member, record.branchId)
    ? record
    : undefined;
}

function getAffectedIds(mutation: Mutation): string[] {
  return MUTATION_TYPES.includes(mutation.type)
    ? [mutation.id, ...Object.values(getMutationReferences(mutation)).flat()]
    : [];
}

export const pushRoutes: Routes = {
  'POST /sync/push'(request: RouteRequest<{mutations: Mutation[]}>) {
    const {state, body} = request;
    const {tenant, member} = requireMember(request);
    if (body.mutations.length > LIMITS.pushMutationCount) {
      throw new HttpError(400, 'invalid_request');
    }
    const previousVersion = tenant.version;
    const results = body.mutations.map(mutation => {
      const time = Math.min(Date.parse(mutation.occurredAt), state.getTime());
      const errorCode = saveMutation(tenant, member, {
        ...mutation,
        occurredAt: new Date(time).toISOString(),
      });
      const syncState = errorCode ? 'failed' : 'synced';
      return {id: mutation.id, syncState, errorCode};
    });
    const ids = [...new Set(body.mutations.flatMap(getAffectedIds))];
    const listVisible = <Stored extends {branchId: string}>(
      table: Map<string, Stored>,
    ) => ids.flatMap(id => findVisible(table, id, member) ?? []);
    return {
      epoch: state.epoch,
      results,
      services: [...tenant.services.values()].filter(
        ({version}) => version > previousVersion,
      ),
      customers: ids.flatMap(id => tenant.customers.get(id) ?? []),
      orders: listVisible(tenant.orders),
      expenses: listVisible(tenant.expenses),
      drawerEvents: listVisible(tenant.drawerEvents),
    };
  },
};
