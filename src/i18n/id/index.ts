import account from './account.json';
import activity from './activity.json';
import alerts from './alerts.json';
import auth from './auth.json';
import branches from './branches.json';
import cashier from './cashier.json';
import cashiers from './cashiers.json';
import catalog from './catalog.json';
import common from './common.json';
import customers from './customers.json';
import dashboard from './dashboard.json';
import diagnostics from './diagnostics.json';
import drawer from './drawer.json';
import errors from './errors.json';
import expenses from './expenses.json';
import messages from './messages.json';
import more from './more.json';
import navigation from './navigation.json';
import orders from './orders.json';
import payments from './payments.json';
import printer from './printer.json';
import receipt from './receipt.json';
import reports from './reports.json';
import scanner from './scanner.json';
import settings from './settings.json';
import staff from './staff.json';
import sync from './sync.json';
import transfer from './transfer.json';

export const id = {
  account,
  activity,
  alerts,
  auth,
  branches,
  cashier,
  cashiers,
  catalog,
  common,
  customers,
  dashboard,
  diagnostics,
  drawer,
  errors,
  expenses,
  messages,
  more,
  navigation,
  orders,
  payments,
  printer,
  receipt,
  reports,
  scanner,
  settings,
  staff,
  sync,
  transfer,
};
