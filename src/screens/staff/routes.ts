import type {StackRoute} from '../../navigation/types';

export const staffRoutes: StackRoute[] = [];
