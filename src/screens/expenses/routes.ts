import type {StackRoute} from '../../navigation/types';

export const expensesRoutes: StackRoute[] = [];
