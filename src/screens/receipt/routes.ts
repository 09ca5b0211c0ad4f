import type {StackRoute} from '../../navigation/types';
import {ReceiptScreen} from './ReceiptScreen';

export const receiptRoutes: StackRoute[] = [
  {name: 'Receipt', component: ReceiptScreen},
];
