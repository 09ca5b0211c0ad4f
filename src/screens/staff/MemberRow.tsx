import type {Member} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../../components';
import {selectBranchById} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';

interface MemberRowProps {
  member: Member;
  onPress?: () => void;
}

export function MemberRow({member, onPress}: MemberRowProps) {
  const {t} = useTranslation();
  const {branchId, displayName} = member;
  const branchName = useAppSelector(state =>
    branchId
      ? selectBranchById(state, branchId)?.name
      : t('common.allBranches'),
  );
  const details = [
    member.active ? t(`common.role.${member.role}`) : t('common.inactive'),
    branchName,
  ];
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      titleColor={member.active ? 'text' : 'secondaryText'}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
