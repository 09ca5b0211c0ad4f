import type {StackRoute} from '../../navigation/types';

export const drawerRoutes: StackRoute[] = [];
