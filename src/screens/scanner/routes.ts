import type {StackRoute} from '../../navigation/types';

export const scannerRoutes: StackRoute[] = [];
