import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  OptionSheet,
  Screen,
  type DateRange,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {
  selectBranches,
  selectCurrentBranch,
} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import type {ReportResult} from '../../store/reports/lastReport';
import {selectCurrentTime} from '../../store/time/selectors';
import {BreakdownCards} from './BreakdownCards';
import {RangeChips} from './RangeChips';
import {getPresetRange, type RangePreset} from './reportRanges';
import {ReportSkeleton} from './ReportSkeleton';
import {RevenueCalendar} from './RevenueCalendar';
import {RevenueCard} from './RevenueCard';
import {
  ExpensesSection,
  OrderFigures,
  OrderTotalsSection,
} from './SummaryCards';
import {useReport} from './useReport';

const ALL_BRANCHES = 'all';

interface ReportBodyProps {
  result: ReportResult;
  onRangePress: (range: DateRange) => void;
}

function ReportBody({result, onRangePress}: ReportBodyProps) {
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

export function ReportsScreen({navigation}: ScreenProps<'Reports'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const branches = useAppSelector(selectBranches);
  const currentBranch = useAppSelector(selectCurrentBranch);
  const currentTime = useAppSelector(selectCurrentTime);
  const [selection, setSelection] = useState<RangePreset | DateRange>('week');
  const [branchId, setBranchId] = useState<string | undefined>(
    currentBranch.id,
  );
  const [isBranchSheetOpen, setIsBranchSheetOpen] = useState(false);

  const range =
    typeof selection === 'string'
      ? getPresetRange(selection, format.today)
      : selection;
  const {result, staleSince, errorCode, refetch} = useReport({
    ...range,
    branchId,
  });

  // After a failure, the last result may be for other dates or another branch.
  const shownQuery = result?.query ?? {...range, branchId};
  const isSelectedRangeShown =
    shownQuery.from === range.from && shownQuery.to === range.to;
  const branchName =
    branches.find(branch => branch.id === shownQuery.branchId)?.name ??
    t('common.allBranches');

  return (
    <Screen
      title={t('reports.title')}
      subtitle={`${format.dateRange(shownQuery.from, shownQuery.to)} · ${branchName}`}
      onRefresh={refetch}
      actions={
        <>
          {branches.length > 1 && (
            <IconButton
              icon="store-outline"
              label={t('reports.selectBranch')}
              onPress={() => setIsBranchSheetOpen(true)}
            />
          )}
          <IconButton
            icon="tray-arrow-down"
            label={t('reports.export')}
            onPress={() =>
              navigation.navigate('Export', {...shownQuery, kind: 'report'})
            }
          />
        </>
      }
      headerContent={
        <RangeChips
          selection={isSelectedRangeShown ? selection : undefined}
          range={range}
          onChange={setSelection}
        />
      }
      banner={
        staleSince && (
          <Banner
            fullWidth
            icon="cloud-off-outline"
            message={t('reports.stale', {
              age: format.elapsedTime(staleSince, currentTime),
            })}
            action={{label: t('common.retry'), onPress: refetch}}
          />
        )
      }>
      {result && <ReportBody result={result} onRangePress={setSelection} />}
      {!result &&
        (errorCode ? (
          <ErrorState message={getErrorMessage(errorCode)} onRetry={refetch} />
        ) : (
          <ReportSkeleton />
        ))}
      <OptionSheet
        visible={isBranchSheetOpen}
        title={t('reports.selectBranch')}
        options={[
          {value: ALL_BRANCHES, label: t('common.allBranches')},
          ...branches.map(({id, name, active}) => ({
            value: id,
            label: name,
            description: active ? undefined : t('common.inactive'),
          })),
        ]}
        value={branchId ?? ALL_BRANCHES}
        onChange={value =>
          setBranchId(value === ALL_BRANCHES ? undefined : value)
        }
        onClose={() => setIsBranchSheetOpen(false)}
      />
    </Screen>
  );
}
