import {validateNote} from '@kilau/domain';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Paper,
  Section,
  ServerFormScreen,
  TextField,
  useServerForm,
} from '../../components';
import {buildReceipt} from '../../services/receipt/buildReceipt';
import {useExampleSource} from './useExampleSource';
import {useUpdateSettings} from './useUpdateSettings';

export function ReceiptSettingsScreen() {
  const {t} = useTranslation();
  const source = useExampleSource();
  const {receiptHeader, receiptFooter} = source.business;
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {receiptHeader, receiptFooter},
  });
  const serverForm = useServerForm(form, useUpdateSettings());
  const typedValues = useWatch({control: form.control});

  return (
    <ServerFormScreen
      title={t('settings.receipt.title')}
      serverForm={serverForm}>
      <Card>
        <TextField
          multiline
          control={form.control}
          name="receiptHeader"
          label={t('settings.receipt.header')}
          placeholder={t('settings.receipt.headerPlaceholder')}
          validate={validateNote}
        />
        <TextField
          multiline
          control={form.control}
          name="receiptFooter"
          label={t('settings.receipt.footer')}
          placeholder={t('settings.receipt.footerPlaceholder')}
          validate={validateNote}
        />
      </Card>
      <Section title={t('settings.preview')}>
        <Paper
          document={buildReceipt({
            ...source,
            business: {...source.business, ...typedValues},
          })}
        />
      </Section>
    </ServerFormScreen>
  );
}
