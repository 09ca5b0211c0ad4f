import type {StackRoute} from '../../navigation/types';
import {NewOrderScreen} from './NewOrderScreen';

export const cashierRoutes: StackRoute[] = [
  {name: 'NewOrder', component: NewOrderScreen},
];
