import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  ConnectionBanner,
  ListGroup,
  ListRow,
  Screen,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectBranches} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {useSyncNow} from '../../store/sync/useSyncNow';

export function BranchListScreen({navigation}: ScreenProps<'BranchList'>) {
  const {t} = useTranslation();
  const branches = useAppSelector(selectBranches);
  const syncNow = useSyncNow();

  return (
    <Screen
      title={t('branches.title')}
      banner={<ConnectionBanner />}
      onRefresh={syncNow}
      footer={
        <Button
          icon="plus"
          title={t('branches.add')}
          onPress={() => navigation.navigate('BranchForm')}
        />
      }>
      <ListGroup>
        {branches.map(branch => (
          <ListRow
            key={branch.id}
            icon="storefront-outline"
            tone={branch.active ? 'primary' : 'neutral'}
            title={branch.name}
            subtitle={[branch.branchCode, branch.address]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              branch.active ? undefined : <Badge label={t('common.inactive')} />
            }
            onPress={() =>
              navigation.navigate('BranchForm', {branchId: branch.id})
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
