import type {StackRoute} from '../../navigation/types';

export const ordersRoutes: StackRoute[] = [];
