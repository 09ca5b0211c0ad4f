import type {StackRoute} from '../../navigation/types';
import {MethodPaymentsScreen} from './MethodPaymentsScreen';
import {ReportsScreen} from './ReportsScreen';

export const reportsRoutes: StackRoute[] = [
  {name: 'Reports', component: ReportsScreen, ownerOnly: true},
  {name: 'MethodPayments', component: MethodPaymentsScreen, ownerOnly: true},
];
