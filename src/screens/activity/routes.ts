import type {StackRoute} from '../../navigation/types';
import {ActivityLogScreen} from './ActivityLogScreen';

export const activityRoutes: StackRoute[] = [
  {name: 'ActivityLog', component: ActivityLogScreen, ownerOnly: true},
];
