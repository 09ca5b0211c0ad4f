import {accountRoutes} from './account/routes';
import {activityRoutes} from './activity/routes';
import {authRoutes} from './auth/routes';
import {branchRoutes} from './branches/routes';
import {businessRoutes} from './businesses/routes';
import {customerRoutes} from './customers/routes';
import {deviceRoutes} from './devices/routes';
import {exportRoutes} from './exports/routes';
import {healthRoutes} from './health/routes';
import {importRoutes} from './imports/routes';
import {inviteRoutes} from './invites/routes';
import {orderRoutes} from './orders/routes';
import {passwordResetRoutes} from './passwordReset/routes';
import {reportRoutes} from './reports/routes';
import {serviceRoutes} from './services/routes';
import {settingsRoutes} from './settings/routes';
import {staffRoutes} from './staff/routes';
import {syncRoutes} from './sync/routes';
import {templateRoutes} from './templates/routes';
import {trackingRoutes} from './tracking/routes';

export const ROUTE_PLUGINS = [
  healthRoutes,
  syncRoutes,
  orderRoutes,
  customerRoutes,
  reportRoutes,
  activityRoutes,
  importRoutes,
  exportRoutes,
  trackingRoutes,
  authRoutes,
  passwordResetRoutes,
  accountRoutes,
  businessRoutes,
  deviceRoutes,
  branchRoutes,
  staffRoutes,
  inviteRoutes,
  serviceRoutes,
  settingsRoutes,
  templateRoutes,
];
