import type {StackRoute} from '../../navigation/types';

export const activityRoutes: StackRoute[] = [];
