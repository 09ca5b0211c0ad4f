import {
  formatPhoneNumber,
  TIME_ZONES,
  validateAddress,
  validateName,
} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  PickerField,
  ServerFormScreen,
  SwitchField,
  TextField,
  useServerForm,
} from '../../components';
import {useFormat} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {useApi} from '../../store/api/useApi';
import {
  selectActiveBranches,
  selectBranchById,
} from '../../store/business/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {cacheRecords} from '../../store/records/thunks';
import {validateOptionalPhone} from '../../utils/validateOptionalPhone';

export function BranchFormScreen({route}: ScreenProps<'BranchForm'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const api = useApi();
  const dispatch = useAppDispatch();
  const branchId = route.params?.branchId;
  const branch = useAppSelector(state =>
    branchId ? selectBranchById(state, branchId) : undefined,
  );
  const isOnlyActiveBranch = useAppSelector(state =>
    selectActiveBranches(state).every(({id}) => id === branchId),
  );

  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      name: branch?.name ?? '',
      address: branch?.address ?? '',
      phone: branch?.phone ? formatPhoneNumber(branch.phone) : '',
      timeZone: branch?.timeZone ?? format.timeZone,
      active: branch?.active ?? true,
    },
  });
  const serverForm = useServerForm(form, async ({active, ...fields}) => {
    const savedBranch = branchId
      ? await api.patch('/branches/{id}', {
          path: {id: branchId},
          body: {...fields, active},
        })
      : await api.post('/branches', {body: fields});
    dispatch(cacheRecords({branches: [savedBranch]}));
  });

  return (
    <ServerFormScreen
      title={t(branch ? 'branches.edit' : 'branches.add')}
      subtitle={branch && t('branches.code', {branchCode: branch.branchCode})}
      serverForm={serverForm}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('branches.name')}
          autoCapitalize="words"
          validate={validateName}
        />
        <TextField
          multiline
          control={form.control}
          name="address"
          label={t('branches.address')}
          autoComplete="street-address"
          validate={validateAddress}
        />
        <TextField
          control={form.control}
          name="phone"
          label={t('branches.phone')}
          placeholder={t('common.optional')}
          hint={t('branches.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          validate={validateOptionalPhone}
        />
        <PickerField
          control={form.control}
          name="timeZone"
          label={t('branches.timeZone')}
          hint={t('branches.timeZoneHint')}
          options={TIME_ZONES.map(value => ({
            value,
            label: t(`common.timeZone.${value}`),
          }))}
        />
      </Card>
      {branch && (
        <Card>
          <SwitchField
            control={form.control}
            name="active"
            label={t('common.active')}
            hint={t(
              isOnlyActiveBranch
                ? 'errors.last_active_branch'
                : 'branches.activeHint',
            )}
            disabled={isOnlyActiveBranch}
          />
        </Card>
      )}
    </ServerFormScreen>
  );
}
