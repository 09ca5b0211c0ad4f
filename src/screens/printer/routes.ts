import type {StackRoute} from '../../navigation/types';

export const printerRoutes: StackRoute[] = [];
