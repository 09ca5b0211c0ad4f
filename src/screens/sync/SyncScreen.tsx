import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen} from '../../components';
import {useFormat} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectWaitingCount} from '../../store/outbox/selectors';
import {selectIsOwner} from '../../store/session/selectors';
import {selectIsClockWrong, selectIsSyncing} from '../../store/sync/selectors';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {BranchPhones} from './BranchPhones';
import {FailedRecords} from './FailedRecords';
import {PendingRecords} from './PendingRecords';
import {SyncSummary} from './SyncSummary';
import {UnreadableRecords} from './UnreadableRecords';

export function SyncScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const syncNow = useSyncNow();
  const isOwner = useAppSelector(selectIsOwner);
  const isSyncing = useAppSelector(selectIsSyncing);
  const isClockWrong = useAppSelector(selectIsClockWrong);
  const waitingCount = useAppSelector(selectWaitingCount);

  return (
    <Screen
      title={t('sync.title')}
      onRefresh={syncNow}
      footer={
        <Button
          icon="sync"
          title={t('sync.syncNow')}
          loading={isSyncing}
          onPress={syncNow}
        />
      }>
      <SyncSummary />
      {isClockWrong && (
        <Banner
          icon="clock-alert-outline"
          message={t('navigation.banner.clockWrong')}
        />
      )}
      {waitingCount > 0 && (
        <Banner
          icon="account-clock-outline"
          message={t('sync.otherMember', {
            count: waitingCount,
            number: format.number(waitingCount),
          })}
        />
      )}
      <UnreadableRecords />
      <FailedRecords />
      <PendingRecords />
      {isOwner && <BranchPhones />}
    </Screen>
  );
}
