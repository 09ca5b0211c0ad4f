import type {StackRoute} from '../../navigation/types';

export const branchesRoutes: StackRoute[] = [];
