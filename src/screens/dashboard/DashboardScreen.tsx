import {TabScreen} from '../../components';
import {selectDashboard} from '../../store/dashboard/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectAllOrders} from '../../store/orders/selectors';
import {selectLastSyncedAt} from '../../store/sync/selectors';
import {syncRequested} from '../../store/sync/slice';
import {BranchDownloadState} from '../orders/shared/BranchDownloadState';
import {AttentionSection} from './AttentionSection';
import {FirstOrderHint} from './FirstOrderHint';
import {RevenueCard} from './RevenueCard';
import {StatusCounts} from './StatusCounts';

export function DashboardScreen() {
  const dispatch = useAppDispatch();
  const dashboard = useAppSelector(selectDashboard);
  const hasOrders = useAppSelector(state => selectAllOrders(state).length > 0);
  const isDownloaded = useAppSelector(
    state => selectLastSyncedAt(state) !== null,
  );

  return (
    <TabScreen onRefresh={() => dispatch(syncRequested())}>
      {hasOrders || isDownloaded ? (
        <>
          <RevenueCard dashboard={dashboard} />
          <StatusCounts dashboard={dashboard} />
          {hasOrders ? (
            <AttentionSection dashboard={dashboard} />
          ) : (
            <FirstOrderHint />
          )}
        </>
      ) : (
        <BranchDownloadState />
      )}
    </TabScreen>
  );
}
