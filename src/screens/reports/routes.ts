import type {StackRoute} from '../../navigation/types';

export const reportsRoutes: StackRoute[] = [];
