import {DAY_MILLISECONDS, type Member} from '@kilau/domain';

import {
  HttpError,
  requireOwner,
  requireRecord,
  requireUser,
  type RouteRequest,
  type Routes,
} from '../route';
import {saveRecord, type ServerState, type Tenant, type User} from '../state';
import {describeMember} from './auth';

const INVITE_LIFETIME_MILLISECONDS = 7 * DAY_MILLISECONDS;

/** Makes `user` an employee of `branchId`, or an owner when it is `null`. */
export function joinBusiness(
  state: ServerState,
  tenant: Tenant,
  user: User,
  branchId: string | null,
) {
  if (describeMember(state, user)) {
    throw new HttpError(409, 'already_member');
  }
  const member = saveRecord(tenant, tenant.members, {
    id: state.createId(),
    role: branchId === null ? 'owner' : 'employee',
    branchId,
    displayName: user.displayName,
    active: true,
  });
  user.membership = {businessId: tenant.business.id, memberId: member.id};
  return describeMember(state, user);
}

export const staffRoutes: Routes = {
  'GET /staff': request => ({
    members: [...requireOwner(request).members.values()],
  }),

  'PATCH /staff/:id'(request: RouteRequest<Partial<Member>>) {
    const tenant = requireOwner(request);
    const member = requireRecord(
      tenant.members,
      request.id,
      'member_not_found',
    );
    if (member.role === 'owner' && request.body.active === false) {
      throw new HttpError(409, 'last_owner');
    }
    return saveRecord(tenant, tenant.members, {...member, ...request.body});
  },

  'POST /invites'(request: RouteRequest<{branchId: string}>) {
    const {state, body} = request;
    const tenant = requireOwner(request);
    requireRecord(tenant.branches, body.branchId, 'branch_not_found');
    const inviteCode = state.createId().slice(-8);
    const expiresAt = new Date(
      state.getTime() + INVITE_LIFETIME_MILLISECONDS,
    ).toISOString();
    const invite = {inviteCode, branchId: body.branchId, expiresAt};
    state.invitesByCode.set(inviteCode, {...invite, tenant, used: false});
    return invite;
  },

  'GET /invites'(request) {
    const owned = requireOwner(request);
    const invites = [...request.state.invitesByCode.values()]
      .filter(({tenant, used}) => tenant === owned && !used)
      .map(({inviteCode, branchId, expiresAt}) => ({
        inviteCode,
        branchId,
        expiresAt,
      }));
    return {invites};
  },

  'DELETE /invites/:id'(request) {
    const tenant = requireOwner(request);
    const invite = request.state.invitesByCode.get(request.id);
    if (invite?.tenant !== tenant) {
      throw new HttpError(404, 'invite_not_found');
    }
    invite.used = true;
  },

  'POST /invites/redeem'(request: RouteRequest<{inviteCode: string}>) {
    const {state, body} = request;
    const user = requireUser(request);
    const invite = state.invitesByCode.get(body.inviteCode);
    if (!invite) {
      throw new HttpError(410, 'invite_not_found');
    }
    if (invite.used || Date.parse(invite.expiresAt) <= state.getTime()) {
      throw new HttpError(410, 'invite_expired');
    }
    const member = joinBusiness(state, invite.tenant, user, invite.branchId);
    invite.used = true;
    return {member};
  },
};
