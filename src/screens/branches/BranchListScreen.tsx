import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ConnectionBanner,
  ListGroup,
  Screen,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useApiQuery} from '../../store/api/useApiQuery';
import {selectBranches} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/sync/selectors';
import {BranchRow} from './BranchRow';

export function BranchListScreen({navigation}: ScreenProps<'BranchList'>) {
  const {t} = useTranslation();
  const branches = useAppSelector(selectBranches);
  const isOnline = useAppSelector(selectIsOnline);
  const {data, errorCode, refetch} = useApiQuery('/devices');

  return (
    <Screen
      title={t('branches.title')}
      banner={<ConnectionBanner />}
      onRefresh={refetch}
      footer={
        <Button
          icon="plus"
          title={t('branches.add')}
          onPress={() => navigation.navigate('BranchForm')}
        />
      }>
      {errorCode && isOnline ? (
        <Banner
          message={t('branches.phonesFailed')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      ) : null}
      <ListGroup>
        {branches.map(branch => (
          <BranchRow
            key={branch.id}
            branch={branch}
            deviceSyncs={data?.devices.filter(
              device => device.branchId === branch.id,
            )}
            onPress={() =>
              navigation.navigate('BranchForm', {branchId: branch.id})
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
