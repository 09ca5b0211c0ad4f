import {
  findUnknownPlaceholders,
  renderMessageTemplate,
  type TemplateStatus,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Banner, MessageBubble, Section} from '../../../components';
import {getMessageValues} from '../../../services/messages/getMessageValues';
import {useExampleSource} from '../useExampleSource';
import {isStatusTemplate} from './templateAppearance';

interface TemplatePreviewProps {
  status: TemplateStatus;
  body: string;
}

export function TemplatePreview({status, body}: TemplatePreviewProps) {
  const {t} = useTranslation();
  const source = useExampleSource();
  const values = getMessageValues({
    ...source,
    language: source.business.language,
    order: {
      ...source.order,
      status: isStatusTemplate(status) ? status : 'done',
    },
  });
  const unknownPlaceholders = findUnknownPlaceholders(body);

  return (
    <Section title={t('settings.preview')}>
      <MessageBubble text={renderMessageTemplate(body, values)} />
      {unknownPlaceholders.length > 0 && (
        <Banner
          message={t('settings.templates.unknownPlaceholders', {
            names: unknownPlaceholders.join(', '),
          })}
        />
      )}
    </Section>
  );
}
