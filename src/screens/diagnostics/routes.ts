import type {StackRoute} from '../../navigation/types';
import {LogsScreen} from './LogsScreen';

export const diagnosticsRoutes: StackRoute[] = [
  {name: 'Logs', component: LogsScreen},
];
