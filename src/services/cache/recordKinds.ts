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
} from '@kilau/domain';

export interface RecordTypes {
  businesses: Business;
  branches: Branch;
  members: Member;
  services: Service;
  templates: MessageTemplate;
  customers: Customer;
  orders: Order;
  expenses: Expense;
  drawerEvents: DrawerEvent;
}

export type RecordKind = keyof RecordTypes;
export type AnyRecord = RecordTypes[RecordKind];

/** Records that every branch uses. */
export const SHARED_KINDS: readonly RecordKind[] = [
  'businesses',
  'branches',
  'members',
  'services',
  'templates',
  'customers',
];

/** Records of one branch. Only the selected branch's are in memory. */
export const BRANCH_KINDS: readonly RecordKind[] = [
  'orders',
  'expenses',
  'drawerEvents',
];

export const RECORD_KINDS = [...SHARED_KINDS, ...BRANCH_KINDS];

export type RecordLists = {
  [Kind in RecordKind]?: readonly RecordTypes[Kind][];
};

/** Records of each kind by id. */
export type RecordMaps = {[Kind in RecordKind]: Map<string, RecordTypes[Kind]>};

/** Changed records by id; `undefined` marks one that was removed. */
export type RecordUpdates = {
  [Kind in RecordKind]: Map<string, RecordTypes[Kind] | undefined>;
};

export function createRecordMaps(): RecordMaps {
  return {
    businesses: new Map(),
    branches: new Map(),
    members: new Map(),
    services: new Map(),
    templates: new Map(),
    customers: new Map(),
    orders: new Map(),
    expenses: new Map(),
    drawerEvents: new Map(),
  };
}

export function setRecord<Kind extends RecordKind>(
  maps: RecordUpdates,
  kind: Kind,
  id: string,
  record: RecordTypes[Kind] | undefined,
) {
  maps[kind].set(id, record);
}

export function forEachRecord(
  lists: RecordLists,
  visit: (kind: RecordKind, record: AnyRecord) => void,
) {
  for (const kind of RECORD_KINDS) {
    lists[kind]?.forEach(record => visit(kind, record));
  }
}
