import {
  CACHE_RETENTION_DAYS,
  canAccessBranch,
  DAY_MILLISECONDS,
  isOrderSettled,
  LIMITS,
  type VersionedRecord,
} from '@kilau/domain';

import {HttpError, requireMember, type Routes} from '../route';

interface Cursor {
  /** A cursor of another epoch, member or branch counts as no cursor. */
  scope: string;
  version: number;
  /** Set until the last page of a first pull, which omits older settled records. */
  windowStart: string;
}

export const pullRoutes: Routes = {
  'GET /sync/pull'(request) {
    const {state, query} = request;
    const {tenant, member} = requireMember(request);
    if (query.branchId && !canAccessBranch(member, query.branchId)) {
      throw new HttpError(403, 'forbidden');
    }
    const serverTime = new Date(state.getTime()).toISOString();
    const scope = [state.epoch, member.branchId, query.branchId].join('_');
    const [givenScope, givenVersion, givenWindowStart = ''] =
      query.since?.split('~') ?? [];
    const cursor: Cursor =
      givenScope === scope
        ? {scope, version: Number(givenVersion), windowStart: givenWindowStart}
        : {
            scope,
            version: 0,
            windowStart: new Date(
              state.getTime() - CACHE_RETENTION_DAYS * DAY_MILLISECONDS,
            ).toISOString(),
          };

    const listChanged = <Stored extends VersionedRecord>(
      table: Map<string, Stored>,
    ) => [...table.values()].filter(({version}) => version > cursor.version);
    const isInBranch = (record: {branchId: string}) =>
      record.branchId === query.branchId;
    const isInWindow = ({createdAt}: {createdAt: string}) =>
      createdAt >= cursor.windowStart;
    const changes = {
      branches: listChanged(tenant.branches).filter(({id}) =>
        canAccessBranch(member, id),
      ),
      members: listChanged(tenant.members),
      services: listChanged(tenant.services),
      templates: listChanged(tenant.templates),
      customers: listChanged(tenant.customers),
      orders: listChanged(tenant.orders)
        .filter(isInBranch)
        .filter(
          order =>
            order.updatedAt >= cursor.windowStart || !isOrderSettled(order),
        ),
      expenses: listChanged(tenant.expenses)
        .filter(isInBranch)
        .filter(isInWindow),
      drawerEvents: listChanged(tenant.drawerEvents)
        .filter(isInBranch)
        .filter(isInWindow),
    };

    // Each stored record has its own version, so a version ends a page exactly.
    const firstOmittedVersion = Object.values(changes)
      .flatMap(records => records.map(({version}) => version))
      .sort((left, right) => left - right)[LIMITS.pullPageRecordCount];
    const hasMore = firstOmittedVersion !== undefined;
    const endVersion = hasMore ? firstOmittedVersion - 1 : tenant.version;

    const {branchId, installationId = ''} = query;
    const deviceCode = tenant.deviceCodesByInstallationId.get(installationId);
    if (branchId && deviceCode !== undefined && !hasMore) {
      tenant.deviceSyncs.set(`${deviceCode}/${branchId}`, {
        deviceCode,
        branchId,
        memberId: member.id,
        lastSyncedAt: serverTime,
      });
    }
    return {
      epoch: state.epoch,
      cursor: [scope, endVersion, hasMore ? cursor.windowStart : ''].join('~'),
      hasMore,
      serverTime,
      business:
        tenant.business.version > cursor.version ? tenant.business : null,
      ...Object.fromEntries(
        Object.entries(changes).map(([name, records]) => [
          name,
          records.filter(({version}) => version <= endVersion),
        ]),
      ),
    };
  },
};
