import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {selectBranchById} from '../../../store/business/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {switchBranch} from '../../../store/preferences/thunks';

export function OtherBranchBanner({branchId}: {branchId: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const branch = useAppSelector(state => selectBranchById(state, branchId));
  return (
    <Banner
      fullWidth
      tone="primary"
      icon="storefront-outline"
      message={t('orders.detail.otherBranch', {branch: branch?.name})}
      action={{
        label: t('navigation.switchBranch'),
        onPress: () => dispatch(switchBranch(branchId)),
      }}
    />
  );
}
