import type {
  Branch,
  Business,
  Member,
  MessageTemplate,
  Service,
} from '@kilau/domain';
import type {Transaction} from '../../../database/connection';
import {defineFinder} from '../../../database/statements';
import {BRANCH_COLUMNS} from '../../branches/repository';
import {BUSINESS_COLUMNS} from '../../businesses/repository';
import {findDrawerEvents, findExpenses} from '../../cash/repository';
import {findCustomers} from '../../customers/repository';
import {findOrders} from '../../orders/repository';
import {SERVICE_COLUMNS} from '../../services/repository';
import {MEMBER_COLUMNS} from '../../staff/repository';
import {TEMPLATE_COLUMNS} from '../../templates/repository';
import type {Change} from './listChanges';

const findBusinesses = defineFinder<Business>('businesses', BUSINESS_COLUMNS);
const findBranches = defineFinder<Branch>('branches', BRANCH_COLUMNS);
const findMembers = defineFinder<Member>('members', MEMBER_COLUMNS);
const findServices = defineFinder<Service>('services', SERVICE_COLUMNS);
const findTemplates = defineFinder<MessageTemplate>(
  'message_templates',
  TEMPLATE_COLUMNS,
);

export async function loadRecords(transaction: Transaction, changes: Change[]) {
  const getIds = (table: Change['table']) =>
    changes.filter(change => change.table === table).map(change => change.id);
  const [
    [business = null],
    branches,
    members,
    templates,
    services,
    customers,
    orders,
    expenses,
    drawerEvents,
  ] = await Promise.all([
    findBusinesses(transaction, getIds('businesses')),
    findBranches(transaction, getIds('branches')),
    findMembers(transaction, getIds('members')),
    findTemplates(transaction, getIds('message_templates')),
    findServices(transaction, getIds('services')),
    findCustomers(transaction, getIds('customers')),
    findOrders(transaction, getIds('orders')),
    findExpenses(transaction, getIds('expenses')),
    findDrawerEvents(transaction, getIds('drawer_events')),
  ]);
  return {
    business,
    branches,
    members,
    templates,
    services,
    customers,
    orders,
    expenses,
    drawerEvents,
  };
}
