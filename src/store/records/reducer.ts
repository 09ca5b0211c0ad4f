import {
  type Branch,
  type Business,
  calculateDashboard,
  createDayContext,
  type Dashboard,
  type DayContext,
  type DrawerEvent,
  EMPTY_DASHBOARD,
  type Expense,
  isOverdue,
  type Member,
  type MessageTemplate,
  type Order,
  type Service,
  updateDashboard,
} from '@kilau/domain';
import type {UnknownAction} from '@reduxjs/toolkit';

import {updateBalances} from '../customers/balances';
import {type CustomerEntry, updateCustomers} from '../customers/customerEntry';
import {type DatabaseChange, databaseChanged, timeChanged} from './actions';
import {
  type Collection,
  EMPTY_COLLECTION,
  getItemChanges,
  updateCollection,
} from './collection';
import {
  compareBranches,
  compareIds,
  compareMembers,
  compareNewestFirst,
  compareOrders,
  compareServices,
  compareTemplates,
} from './comparators';
import {EMPTY_SHARDED_MAP, getValue, type ShardedMap} from './shardedMap';

interface RecordsState {
  businesses: Collection<Business>;
  branches: Collection<Branch>;
  members: Collection<Member>;
  services: Collection<Service>;
  templates: Collection<MessageTemplate>;
  customers: Collection<CustomerEntry>;
  orders: Collection<Order>;
  expenses: Collection<Expense>;
  drawerEvents: Collection<DrawerEvent>;
  /** The selected branch, to which the orders and the figures belong. */
  branch: Branch | null;
  deviceCode: string | null;
  day: DayContext;
  dashboard: Dashboard;
  customerBalances: ShardedMap<number>;
}

const DEFAULT_TIME_ZONE = 'Asia/Jakarta';

const initialState: RecordsState = {
  businesses: EMPTY_COLLECTION,
  branches: EMPTY_COLLECTION,
  members: EMPTY_COLLECTION,
  services: EMPTY_COLLECTION,
  templates: EMPTY_COLLECTION,
  customers: EMPTY_COLLECTION,
  orders: EMPTY_COLLECTION,
  expenses: EMPTY_COLLECTION,
  drawerEvents: EMPTY_COLLECTION,
  branch: null,
  deviceCode: null,
  day: createDayContext(new Date(0).toISOString(), DEFAULT_TIME_ZONE),
  dashboard: EMPTY_DASHBOARD,
  customerBalances: EMPTY_SHARDED_MAP,
};

/** Recalculates the dashboard only on a new day, or when a due time has passed. */
function applyTime(state: RecordsState, now: string): RecordsState {
  const day = createDayContext(
    now,
    state.branch?.timeZone ?? DEFAULT_TIME_ZONE,
  );
  const orders = state.orders.list;
  const isStale =
    day.dayStartAt !== state.day.dayStartAt ||
    orders.some(
      order =>
        order.dueAt !== null &&
        isOverdue(order, day) !== isOverdue(order, state.day),
    );
  const dashboard = isStale ? calculateDashboard(orders, day) : state.dashboard;
  return {...state, day, dashboard};
}

function applyBusinessUpdates(
  state: RecordsState,
  {updates, branchId, deviceCode}: DatabaseChange,
): RecordsState {
  const {businesses, members, services, templates} = updates;
  const branches = updateCollection(
    state.branches,
    updates.branches,
    compareBranches,
  );
  const nextState = {
    ...state,
    businesses: updateCollection(state.businesses, businesses, compareIds),
    branches,
    members: updateCollection(state.members, members, compareMembers),
    services: updateCollection(state.services, services, compareServices),
    templates: updateCollection(state.templates, templates, compareTemplates),
    customers: updateCustomers(state.customers, updates.customers),
    branch: (branchId !== null && getValue(branches.byId, branchId)) || null,
    deviceCode,
  };
  return nextState.branch === state.branch
    ? nextState
    : applyTime(nextState, state.day.now);
}

function applyBranchUpdates(
  state: RecordsState,
  {updates: {orders, expenses, drawerEvents}}: DatabaseChange,
): RecordsState {
  const nextState = {
    ...state,
    expenses: updateCollection(state.expenses, expenses, compareNewestFirst),
    drawerEvents: updateCollection(
      state.drawerEvents,
      drawerEvents,
      compareNewestFirst,
    ),
  };
  if (orders.size === 0) {
    return nextState;
  }
  const changes = getItemChanges(state.orders, orders);
  return {
    ...nextState,
    orders: updateCollection(state.orders, orders, compareOrders),
    dashboard: updateDashboard(state.dashboard, changes, state.day),
    customerBalances: updateBalances(state.customerBalances, changes),
  };
}

/** Written without Immer, whose drafts and freezing cost time for each record. */
export function recordsReducer(
  state = initialState,
  action: UnknownAction,
): RecordsState {
  if (databaseChanged.match(action)) {
    const change = action.payload;
    const base = change.isReload ? {...initialState, day: state.day} : state;
    return applyBranchUpdates(applyBusinessUpdates(base, change), change);
  }
  return timeChanged.match(action) ? applyTime(state, action.payload) : state;
}
