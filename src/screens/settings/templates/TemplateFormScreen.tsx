import {
  getDefaultTemplates,
  TEMPLATE_PLACEHOLDERS,
  validateTemplateBody,
} from '@kilau/domain';
import {useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  FieldFrame,
  ServerFormScreen,
  SwitchField,
  TextField,
  useServerForm,
} from '../../../components';
import type {ScreenProps} from '../../../navigation/types';
import {useApi} from '../../../store/api/useApi';
import {
  selectBusiness,
  selectTemplateByStatus,
} from '../../../store/business/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {cacheRecords} from '../../../store/records/thunks';
import {isStatusTemplate} from './templateAppearance';
import {TemplatePreview} from './TemplatePreview';

export function TemplateFormScreen({route}: ScreenProps<'TemplateForm'>) {
  const {status} = route.params;
  const {t} = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const {language} = useAppSelector(selectBusiness);
  const template = useAppSelector(state =>
    selectTemplateByStatus(state, status),
  );
  const selection = useRef<{start: number; end: number}>(undefined);

  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      body: template?.body ?? '',
      enabled: template?.enabled ?? false,
    },
  });
  const serverForm = useServerForm(form, async values => {
    if (template) {
      const savedTemplate = await api.patch('/templates/{id}', {
        path: {id: template.id},
        body: values,
      });
      dispatch(cacheRecords({templates: [savedTemplate]}));
    }
  });
  const body = useWatch({control: form.control, name: 'body'});
  const defaultBody = getDefaultTemplates(language).find(
    entry => entry.status === status,
  )?.body;

  function setBody(text: string, cursorIndex: number) {
    form.setValue('body', text, {shouldDirty: true, shouldValidate: true});
    selection.current = {start: cursorIndex, end: cursorIndex};
  }

  function insertText(text: string) {
    const {start = body.length, end = body.length} = selection.current ?? {};
    setBody(body.slice(0, start) + text + body.slice(end), start + text.length);
  }

  return (
    <ServerFormScreen
      title={t(`messages.templates.${status}`)}
      subtitle={t('settings.templates.title')}
      serverForm={serverForm}>
      {isStatusTemplate(status) && (
        <Card>
          <SwitchField
            control={form.control}
            name="enabled"
            label={t('settings.templates.enabled')}
            hint={t('settings.templates.enabledHint')}
          />
        </Card>
      )}
      <Card>
        <TextField
          multiline
          numberOfLines={6}
          control={form.control}
          name="body"
          label={t('settings.templates.body')}
          validate={validateTemplateBody}
          onSelectionChange={event => {
            selection.current = event.nativeEvent.selection;
          }}
        />
        <FieldFrame label={t('settings.templates.insert')}>
          <ChipRow scrollable>
            {TEMPLATE_PLACEHOLDERS.map(name => (
              <Chip
                key={name}
                label={t(`settings.templates.placeholder.${name}`)}
                onPress={() => insertText(`{${name}}`)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      </Card>
      {body.trim() !== '' && <TemplatePreview status={status} body={body} />}
      {defaultBody && body !== defaultBody ? (
        <Button
          variant="link"
          icon="restore"
          title={t('settings.templates.restore')}
          onPress={() => setBody(defaultBody, defaultBody.length)}
        />
      ) : null}
    </ServerFormScreen>
  );
}
