import type {StackRoute} from '../../navigation/types';

export const catalogRoutes: StackRoute[] = [];
