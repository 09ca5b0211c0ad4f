import {TEMPLATE_STATUSES, type MessageTemplate} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Footnote,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../../components';
import type {ScreenProps} from '../../../navigation/types';
import {selectTemplates} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {isStatusTemplate, TEMPLATE_APPEARANCE} from './templateAppearance';

export function TemplateListScreen({navigation}: ScreenProps<'TemplateList'>) {
  const {t} = useTranslation();
  const storedTemplates = useAppSelector(selectTemplates);
  const templates = TEMPLATE_STATUSES.flatMap(status =>
    storedTemplates.filter(template => template.status === status),
  );

  const renderRow = ({status, body, enabled}: MessageTemplate) => (
    <ListRow
      key={status}
      {...TEMPLATE_APPEARANCE[status]}
      title={t(`messages.templates.${status}`)}
      trailing={
        isStatusTemplate(status) ? (
          <Badge
            label={t(
              enabled ? 'settings.templates.on' : 'settings.templates.off',
            )}
            tone={enabled ? 'success' : 'neutral'}
          />
        ) : undefined
      }
      onPress={() => navigation.navigate('TemplateForm', {status})}>
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {body}
      </Text>
    </ListRow>
  );

  return (
    <Screen title={t('settings.templates.title')}>
      <Section title={t('settings.templates.statuses')}>
        <ListGroup>
          {templates
            .filter(({status}) => isStatusTemplate(status))
            .map(renderRow)}
        </ListGroup>
        <Footnote>{t('settings.templates.statusesHint')}</Footnote>
      </Section>
      <Section title={t('settings.templates.reminders')}>
        <ListGroup>
          {templates
            .filter(({status}) => !isStatusTemplate(status))
            .map(renderRow)}
        </ListGroup>
        <Footnote>{t('settings.templates.remindersHint')}</Footnote>
      </Section>
    </Screen>
  );
}
