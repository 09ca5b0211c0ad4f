import {useTranslation} from 'react-i18next';
import {Card, EmptyState, type DateRange} from '../../components';
import type {ReportResult} from '../../store/reports/lastReport';
import {BreakdownCards} from './BreakdownCards';
import {RevenueCalendar} from './RevenueCalendar';
import {RevenueCard} from './RevenueCard';
import {
  ExpensesSection,
  OrderFigures,
  OrderTotalsSection,
} from './SummaryCards';

interface ReportBodyProps {
  result: ReportResult;
  onRangePress: (range: DateRange) => void;
}

export function ReportBody({result, onRangePress}: ReportBodyProps) {
  const {t} = useTranslation();
  const {report} = result;
  const isEmpty =
    report.orderCount === 0 &&
    report.revenueReceived === 0 &&
    report.expenseTotal === 0;
  return (
    <>
      {isEmpty ? (
        <Card>
          <EmptyState
            icon="chart-bar"
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
          />
        </Card>
      ) : (
        <>
          <RevenueCard result={result} onRangePress={onRangePress} />
          <OrderFigures report={report} />
          <BreakdownCards result={result} />
          <OrderTotalsSection report={report} />
          <ExpensesSection report={report} />
        </>
      )}
      <RevenueCalendar result={result} onRangePress={onRangePress} />
    </>
  );
}
