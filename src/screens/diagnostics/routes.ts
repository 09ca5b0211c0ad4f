import type {StackRoute} from '../../navigation/types';

export const diagnosticsRoutes: StackRoute[] = [];
