import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  BranchFilterSheet,
  ErrorState,
  IconButton,
  Screen,
  useBranchFilterName,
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
import {selectCurrentTime} from '../../store/time/selectors';
import {getPresetRanges, type RangePreset} from '../../utils/dateRanges';
import {RangeChips} from './RangeChips';
import {ReportBody} from './ReportBody';
import {ReportSkeleton} from './ReportSkeleton';
import {useReport} from './useReport';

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
      ? getPresetRanges(format.today)[selection]
      : selection;
  const {result, staleSince, errorCode, refetch} = useReport({
    ...range,
    branchId,
  });

  // After a failure, the last result may be for other dates or another branch.
  const shownQuery = result?.query ?? {...range, branchId};
  const isSelectedRangeShown =
    shownQuery.from === range.from && shownQuery.to === range.to;
  const branchName = useBranchFilterName(shownQuery.branchId);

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
      <BranchFilterSheet
        visible={isBranchSheetOpen}
        branchId={branchId}
        onChange={setBranchId}
        onClose={() => setIsBranchSheetOpen(false)}
      />
    </Screen>
  );
}
