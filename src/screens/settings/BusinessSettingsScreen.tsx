import {LANGUAGES, validateName} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  PickerField,
  Section,
  ServerFormScreen,
  SwitchField,
  TextField,
  useServerForm,
} from '../../components';
import {selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {useUpdateSettings} from './useUpdateSettings';

export function BusinessSettingsScreen() {
  const {t} = useTranslation();
  const {name, language, employeesCanCorrectOrders} =
    useAppSelector(selectBusiness);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {name, language, employeesCanCorrectOrders},
  });
  const serverForm = useServerForm(form, useUpdateSettings());

  return (
    <ServerFormScreen
      title={t('settings.business.title')}
      serverForm={serverForm}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('settings.business.name')}
          autoCapitalize="words"
          validate={validateName}
        />
        <PickerField
          control={form.control}
          name="language"
          label={t('settings.business.language')}
          hint={t('settings.business.languageHint')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`common.language.${value}`),
          }))}
        />
      </Card>
      <Section title={t('settings.business.permissions')}>
        <Card>
          <SwitchField
            control={form.control}
            name="employeesCanCorrectOrders"
            label={t('settings.business.corrections')}
            hint={t('settings.business.correctionsHint')}
          />
        </Card>
      </Section>
    </ServerFormScreen>
  );
}
