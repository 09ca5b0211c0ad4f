import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ListGroup,
  PickerField,
  ServerConfirmSheet,
  ServerFormScreen,
  useServerForm,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import type {ApiBody} from '../../services/api/types';
import {useApi} from '../../store/api/useApi';
import {selectBranches, selectMemberById} from '../../store/business/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {cacheRecords} from '../../store/records/thunks';
import {MemberRow} from './MemberRow';

export function StaffMemberScreen({route}: ScreenProps<'StaffMember'>) {
  const {t} = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const {memberId} = route.params;
  const member = useAppSelector(state => selectMemberById(state, memberId));
  const branches = useAppSelector(selectBranches);
  const [isDeactivating, setIsDeactivating] = useState(false);

  async function updateMember(body: ApiBody<'patch', '/staff/{memberId}'>) {
    const savedMember = await api.patch('/staff/{memberId}', {
      path: {memberId},
      body,
    });
    dispatch(cacheRecords({members: [savedMember]}));
  }

  const form = useForm({defaultValues: {branchId: member?.branchId ?? ''}});
  const serverForm = useServerForm(form, ({branchId}) =>
    updateMember(member?.active ? {branchId} : {branchId, active: true}),
  );

  async function handleDeactivate() {
    await updateMember({active: false});
    return t('staff.deactivated');
  }

  return (
    <ServerFormScreen
      title={t('common.role.employee')}
      serverForm={serverForm}
      saveLabel={member?.active ? undefined : t('staff.reactivate')}>
      <ListGroup>{member && <MemberRow member={member} />}</ListGroup>
      <Card>
        <PickerField
          control={form.control}
          name="branchId"
          label={t('common.branch')}
          hint={t('staff.branchHint')}
          options={branches
            .filter(branch => branch.active || branch.id === member?.branchId)
            .map(branch => ({value: branch.id, label: branch.name}))}
        />
      </Card>
      {member?.active && (
        <Button
          variant="dangerSecondary"
          icon="account-off-outline"
          title={t('staff.deactivate')}
          onPress={() => setIsDeactivating(true)}
        />
      )}
      <ServerConfirmSheet
        visible={isDeactivating}
        tone="danger"
        icon="account-off-outline"
        title={t('staff.deactivateTitle', {name: member?.displayName})}
        message={t('staff.deactivateMessage')}
        confirmLabel={t('staff.deactivate')}
        onConfirm={handleDeactivate}
        onSuccess={serverForm.closeScreen}
        onClose={() => setIsDeactivating(false)}
      />
    </ServerFormScreen>
  );
}
