import type {StackRoute} from '../../navigation/types';
import {ExpenseFormScreen} from './ExpenseFormScreen';
import {ExpenseListScreen} from './ExpenseListScreen';

export const expensesRoutes: StackRoute[] = [
  {name: 'ExpenseList', component: ExpenseListScreen},
  {name: 'ExpenseForm', component: ExpenseFormScreen},
];
