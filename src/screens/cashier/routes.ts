import type {StackRoute} from '../../navigation/types';

export const cashierRoutes: StackRoute[] = [];
