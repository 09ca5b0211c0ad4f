import type {StackRoute} from '../../navigation/types';

export const customersRoutes: StackRoute[] = [];
