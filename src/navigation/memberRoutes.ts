import {accountRoutes} from '../screens/account/routes';
import {activityRoutes} from '../screens/activity/routes';
import {branchesRoutes} from '../screens/branches/routes';
import {cashierRoutes} from '../screens/cashier/routes';
import {cashiersRoutes} from '../screens/cashiers/routes';
import {catalogRoutes} from '../screens/catalog/routes';
import {customersRoutes} from '../screens/customers/routes';
import {diagnosticsRoutes} from '../screens/diagnostics/routes';
import {drawerRoutes} from '../screens/drawer/routes';
import {expensesRoutes} from '../screens/expenses/routes';
import {ordersRoutes} from '../screens/orders/routes';
import {printerRoutes} from '../screens/printer/routes';
import {receiptRoutes} from '../screens/receipt/routes';
import {reportsRoutes} from '../screens/reports/routes';
import {scannerRoutes} from '../screens/scanner/routes';
import {settingsRoutes} from '../screens/settings/routes';
import {staffRoutes} from '../screens/staff/routes';
import {syncRoutes} from '../screens/sync/routes';
import {transferRoutes} from '../screens/transfer/routes';
import {TabNavigator} from './TabNavigator';
import type {StackRoute} from './types';

export const memberRoutes: StackRoute[] = [
  {name: 'Tabs', component: TabNavigator},
  ...accountRoutes,
  ...activityRoutes,
  ...branchesRoutes,
  ...cashierRoutes,
  ...cashiersRoutes,
  ...catalogRoutes,
  ...customersRoutes,
  ...diagnosticsRoutes,
  ...drawerRoutes,
  ...expensesRoutes,
  ...ordersRoutes,
  ...printerRoutes,
  ...receiptRoutes,
  ...reportsRoutes,
  ...scannerRoutes,
  ...settingsRoutes,
  ...staffRoutes,
  ...syncRoutes,
  ...transferRoutes,
];
