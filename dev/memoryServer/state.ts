import type {
  Branch,
  Business,
  Customer,
  DrawerEvent,
  Expense,
  Member,
  MessageTemplate,
  Order,
  Service,
  VersionedRecord,
} from '@kilau/domain';

export interface User {
  id: string;
  email: string;
  password: string;
  displayName: string;
  membership: {businessId: string; memberId: string} | null;
}

export interface Session {
  user: User;
  /** The current refresh token, and its predecessor until the current one is used. */
  refreshTokens: string[];
}

interface Invite {
  inviteCode: string;
  tenant: Tenant;
  branchId: string;
  expiresAt: string;
  used: boolean;
}

interface DeviceSync {
  deviceCode: string;
  branchId: string;
  memberId: string;
  lastSyncedAt: string;
}

/** Everything that belongs to one business. */
export interface Tenant {
  version: number;
  business: Business;
  branches: Map<string, Branch>;
  members: Map<string, Member>;
  services: Map<string, Service>;
  templates: Map<string, MessageTemplate>;
  customers: Map<string, Customer>;
  orders: Map<string, Order>;
  expenses: Map<string, Expense>;
  drawerEvents: Map<string, DrawerEvent>;
  deviceCodesByInstallationId: Map<string, string>;
  /** By device code and branch. */
  deviceSyncs: Map<string, DeviceSync>;
  appliedMutationIds: Set<string>;
}

export interface ServerState {
  epoch: string;
  getTime(): number;
  createId(): string;
  usersByEmail: Map<string, User>;
  usersByAccessToken: Map<string, User>;
  sessions: Session[];
  invitesByCode: Map<string, Invite>;
  tenants: Map<string, Tenant>;
}

export function createServerState(getTime: () => number): ServerState {
  let idCount = 0;
  const createId = () =>
    `5e000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  return {
    epoch: createId(),
    getTime,
    createId,
    usersByEmail: new Map(),
    usersByAccessToken: new Map(),
    sessions: [],
    invitesByCode: new Map(),
    tenants: new Map(),
  };
}

export function createTenant(business: Business): Tenant {
  return {
    version: business.version,
    business,
    branches: new Map(),
    members: new Map(),
    services: new Map(),
    templates: new Map(),
    customers: new Map(),
    orders: new Map(),
    expenses: new Map(),
    drawerEvents: new Map(),
    deviceCodesByInstallationId: new Map(),
    deviceSyncs: new Map(),
    appliedMutationIds: new Set(),
  };
}

/** Stores `record` under the business's next version, and returns the stored record. */
export function saveRecord<Stored extends VersionedRecord>(
  tenant: Tenant,
  table: Map<string, Stored>,
  record: Omit<Stored, 'version'>,
): Stored {
  const stored = {...record, version: ++tenant.version} as Stored;
  table.set(stored.id, stored);
  return stored;
}
