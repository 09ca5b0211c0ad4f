import type {StackRoute} from '../../navigation/types';

export const cashiersRoutes: StackRoute[] = [];
