import type {StackRoute} from '../../navigation/types';

export const settingsRoutes: StackRoute[] = [];
