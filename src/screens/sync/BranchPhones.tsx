import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Footnote,
  ListGroup,
  Section,
  SkeletonList,
} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useApiQuery} from '../../store/api/useApiQuery';
import {selectActiveBranches} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline, selectLastSyncedAt} from '../../store/sync/selectors';
import {BranchPhonesRow} from './BranchPhonesRow';

/** Tells the owner whether a branch is quiet or only offline. */
export function BranchPhones() {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const branches = useAppSelector(selectActiveBranches);
  const isOnline = useAppSelector(selectIsOnline);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const {data, errorCode, refetch} = useApiQuery('/devices');

  useEffect(() => {
    refetch();
  }, [lastSyncedAt, refetch]);

  function renderContent() {
    if (!isOnline) {
      return (
        <Banner
          tone="neutral"
          icon="wifi-off"
          message={t('sync.phones.offline')}
        />
      );
    }
    if (errorCode) {
      return (
        <Banner
          tone="danger"
          message={getErrorMessage(errorCode)}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      );
    }
    if (!data) {
      return <SkeletonList rowCount={branches.length} />;
    }
    return (
      <>
        <ListGroup>
          {branches.map(branch => (
            <BranchPhonesRow
              key={branch.id}
              branch={branch}
              devices={data.devices.filter(
                ({branchId}) => branchId === branch.id,
              )}
            />
          ))}
        </ListGroup>
        <Footnote>{t('sync.phones.hint')}</Footnote>
      </>
    );
  }

  return <Section title={t('sync.phones.title')}>{renderContent()}</Section>;
}
