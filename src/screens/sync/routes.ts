import type {StackRoute} from '../../navigation/types';

export const syncRoutes: StackRoute[] = [];
