import type {StackRoute} from '../../navigation/types';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';

export const customersRoutes: StackRoute[] = [
  {name: 'CustomerDetail', component: CustomerDetailScreen},
  {name: 'CustomerForm', component: CustomerFormScreen},
];
