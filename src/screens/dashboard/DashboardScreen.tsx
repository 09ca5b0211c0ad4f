import {BranchDownloadState, TabScreen} from '../../components';
import {selectDashboard} from '../../store/dashboard/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectAllOrders} from '../../store/orders/selectors';
import {selectLastSyncedAt} from '../../store/sync/selectors';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {AlertPrompt} from '../alerts/AlertPrompt';
import {AttentionSection} from './AttentionSection';
import {DashboardSkeleton} from './DashboardSkeleton';
import {FirstOrderHint} from './FirstOrderHint';
import {RevenueCard} from './RevenueCard';
import {StatusCounts} from './StatusCounts';

export function DashboardScreen() {
  const syncNow = useSyncNow();
  const dashboard = useAppSelector(selectDashboard);
  const hasOrders = useAppSelector(state => selectAllOrders(state).length > 0);
  const isDownloaded = useAppSelector(
    state => selectLastSyncedAt(state) !== null,
  );

  return (
    <TabScreen onRefresh={syncNow}>
      {hasOrders || isDownloaded ? (
        <>
          <RevenueCard dashboard={dashboard} />
          <StatusCounts dashboard={dashboard} />
          {hasOrders ? (
            <AttentionSection dashboard={dashboard} />
          ) : (
            <FirstOrderHint />
          )}
          <AlertPrompt />
        </>
      ) : (
        <BranchDownloadState skeleton={<DashboardSkeleton />} />
      )}
    </TabScreen>
  );
}
