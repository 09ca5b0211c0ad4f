import {
  canAccessBranch,
  getDefaultTemplates,
  getDeviceCode,
  type Branch,
  type Business,
  type Language,
  type MessageTemplate,
} from '@kilau/domain';

import {
  HttpError,
  requireMember,
  requireOwner,
  requireRecord,
  requireUser,
  type RouteRequest,
  type Routes,
} from '../route';
import {
  createTenant,
  saveRecord,
  type ServerState,
  type Tenant,
} from '../state';
import {joinBusiness} from './staff';

type BranchFields = Pick<Branch, 'name' | 'address' | 'timeZone'>;

interface BusinessFields extends Pick<Branch, 'name' | 'timeZone'> {
  branchName: string;
  branchAddress: string;
  language?: Language;
}

function createBranch(
  state: ServerState,
  tenant: Tenant,
  fields: BranchFields,
) {
  return saveRecord(tenant, tenant.branches, {
    id: state.createId(),
    branchCode: `BR${tenant.branches.size + 1}`,
    phone: '',
    active: true,
    ...fields,
  });
}

function updateBranch(request: RouteRequest, changes: Partial<Branch>) {
  const tenant = requireOwner(request);
  const branch = requireRecord(tenant.branches, request.id, 'branch_not_found');
  const hasOtherActiveBranch = [...tenant.branches.values()].some(
    ({id, active}) => active && id !== branch.id,
  );
  if (changes.active === false && !hasOtherActiveBranch) {
    throw new HttpError(409, 'last_active_branch');
  }
  return saveRecord(tenant, tenant.branches, {...branch, ...changes});
}

export const businessRoutes: Routes = {
  'POST /businesses'(request: RouteRequest<BusinessFields>) {
    const {state, body} = request;
    const user = requireUser(request);
    const language = body.language ?? 'en';
    const tenant = createTenant({
      id: state.createId(),
      version: 1,
      name: body.name,
      language,
      roundingMode: 'off',
      roundingMultiple: 500,
      receiptHeader: '',
      receiptFooter: '',
      fragrances: [],
      employeesCanCorrectOrders: false,
    });
    state.tenants.set(tenant.business.id, tenant);
    const member = joinBusiness(state, tenant, user, null);
    for (const template of getDefaultTemplates(language)) {
      saveRecord(tenant, tenant.templates, {id: state.createId(), ...template});
    }
    const branch = createBranch(state, tenant, {
      name: body.branchName,
      address: body.branchAddress,
      timeZone: body.timeZone,
    });
    return {business: tenant.business, branch, member};
  },

  'GET /settings': request => requireOwner(request).business,

  'PATCH /settings'(request: RouteRequest<Partial<Business>>) {
    const tenant = requireOwner(request);
    const version = ++tenant.version;
    tenant.business = {...tenant.business, ...request.body, version};
    return tenant.business;
  },

  'GET /templates': request => ({
    templates: [...requireMember(request).tenant.templates.values()],
  }),

  'PATCH /templates/:id'(request: RouteRequest<Partial<MessageTemplate>>) {
    const tenant = requireOwner(request);
    const template = requireRecord(tenant.templates, request.id, 'not_found');
    return saveRecord(tenant, tenant.templates, {...template, ...request.body});
  },

  'GET /branches'(request) {
    const {tenant, member} = requireMember(request);
    const branches = [...tenant.branches.values()];
    return {branches: branches.filter(({id}) => canAccessBranch(member, id))};
  },

  'POST /branches': (request: RouteRequest<BranchFields>) =>
    createBranch(request.state, requireOwner(request), request.body),

  'PATCH /branches/:id': (request: RouteRequest<Partial<Branch>>) =>
    updateBranch(request, request.body),

  'DELETE /branches/:id': request => updateBranch(request, {active: false}),

  'PUT /devices/:id'(request) {
    const codes = requireMember(request).tenant.deviceCodesByInstallationId;
    const deviceCode = codes.get(request.id) ?? getDeviceCode(codes.size);
    codes.set(request.id, deviceCode);
    return {deviceCode};
  },

  'GET /devices': request => ({
    devices: [...requireOwner(request).deviceSyncs.values()],
  }),
};
