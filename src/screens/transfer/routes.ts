import type {StackRoute} from '../../navigation/types';

export const transferRoutes: StackRoute[] = [];
