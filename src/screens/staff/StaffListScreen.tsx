import type {Member} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ConnectionBanner,
  EmptyState,
  ListGroup,
  Screen,
  Section,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectMembers} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {MemberRow} from './MemberRow';

export function StaffListScreen({navigation}: ScreenProps<'StaffList'>) {
  const {t} = useTranslation();
  const syncNow = useSyncNow();
  const members = useAppSelector(selectMembers);
  const employees = members.filter(member => member.role === 'employee');
  const inactiveEmployees = employees.filter(member => !member.active);

  const renderEmployee = (member: Member) => (
    <MemberRow
      key={member.id}
      member={member}
      onPress={() => navigation.navigate('StaffMember', {memberId: member.id})}
    />
  );

  return (
    <Screen
      title={t('staff.title')}
      banner={<ConnectionBanner />}
      onRefresh={syncNow}
      footer={
        <Button
          icon="account-plus-outline"
          title={t('staff.invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
      }>
      <ListGroup>
        {members
          .filter(member => member.role === 'owner')
          .map(member => (
            <MemberRow key={member.id} member={member} />
          ))}
        {employees.filter(member => member.active).map(renderEmployee)}
      </ListGroup>
      {employees.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title={t('staff.emptyTitle')}
          message={t('staff.emptyMessage')}
        />
      )}
      {inactiveEmployees.length > 0 && (
        <Section title={t('staff.former')}>
          <ListGroup>{inactiveEmployees.map(renderEmployee)}</ListGroup>
        </Section>
      )}
    </Screen>
  );
}
