import type {StackRoute} from '../../navigation/types';

export const receiptRoutes: StackRoute[] = [];
