import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  IconButton,
  ServerFormScreen,
  SwitchField,
  useServerForm,
} from '../../../components';
import {useFormat} from '../../../context';
import type {ScreenProps} from '../../../navigation/types';
import {
  selectBranches,
  selectServiceById,
} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {DeleteServiceSheet} from '../DeleteServiceSheet';
import {useServiceActions} from '../useServiceActions';
import {BranchPriceFields} from './BranchPriceFields';
import {IconField} from './IconField';
import {PricingFields} from './PricingFields';
import {toNewService, toServiceValues} from './serviceValues';
import {TurnaroundFields} from './TurnaroundFields';

export function ServiceFormScreen({route}: ScreenProps<'ServiceForm'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {createServices, updateService} = useServiceActions();
  const serviceId = route.params?.serviceId;
  const service = useAppSelector(state =>
    serviceId ? selectServiceById(state, serviceId) : undefined,
  );
  const branches = useAppSelector(selectBranches);
  const [isDeleting, setIsDeleting] = useState(false);

  const form = useForm({
    mode: 'onTouched',
    defaultValues: toServiceValues(service, branches, format),
  });
  const serverForm = useServerForm(form, async values => {
    if (serviceId) {
      await updateService(serviceId, toNewService(values));
    } else {
      await createServices([toNewService(values)]);
    }
  });

  return (
    <ServerFormScreen
      title={t(serviceId ? 'catalog.edit' : 'catalog.add')}
      serverForm={serverForm}
      actions={
        service && (
          <IconButton
            icon="trash-can-outline"
            label={t('catalog.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }>
      <PricingFields control={form.control} />
      <TurnaroundFields control={form.control} />
      <BranchPriceFields control={form.control} />
      <Card>
        <IconField control={form.control} />
        <SwitchField
          control={form.control}
          name="active"
          label={t('common.active')}
          hint={t('catalog.form.activeHint')}
        />
      </Card>
      <DeleteServiceSheet
        service={isDeleting ? service : undefined}
        onClose={() => setIsDeleting(false)}
        onDeleted={serverForm.closeScreen}
      />
    </ServerFormScreen>
  );
}
