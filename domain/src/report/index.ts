export {
  buildReport,
  sumContributions,
  type ReportSum,
  type ReportSums,
} from './buildReport';
export {
  getExpenseContributions,
  getOrderContributions,
  getRevenuePayments,
  subtractContributions,
  type ReportContribution,
} from './contributions';
