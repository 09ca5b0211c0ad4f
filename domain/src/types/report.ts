import type {ExpenseCategory, PaymentMethod, Unit} from './enums';

export interface ActivityTotals {
  revenueReceived: number;
  orderCount: number;
  orderTotal: number;
}

export interface Report extends ActivityTotals {
  discountTotal: number;
  roundingTotal: number;
  outstandingAmount: number;
  expenseTotal: number;
  byService: {
    serviceId: string;
    serviceName: string;
    unit: Unit;
    quantity: number;
    amount: number;
  }[];
  byMethod: {method: PaymentMethod; amount: number}[];
  byEmployee: (ActivityTotals & {memberId: string; displayName: string})[];
  byBranch: (ActivityTotals & {branchId: string; branchName: string})[];
  byExpenseCategory: {category: ExpenseCategory; amount: number}[];
  /** One entry for each date of the range, in ascending order. */
  dailyTotals: (ActivityTotals & {date: string; expenseTotal: number})[];
}
