import type {StackRoute} from '../../navigation/types';
import {SyncScreen} from './SyncScreen';

export const syncRoutes: StackRoute[] = [{name: 'Sync', component: SyncScreen}];
