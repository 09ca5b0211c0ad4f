import type {StackRoute} from '../../navigation/types';
import {OrderDetailScreen} from './detail/OrderDetailScreen';
import {OrderEditScreen} from './OrderEditScreen';

export const ordersRoutes: StackRoute[] = [
  {name: 'OrderDetail', component: OrderDetailScreen},
  {name: 'OrderEdit', component: OrderEditScreen},
];
