import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, IconTile, Row, Text} from '../../components';
import {useAdapters, useTheme} from '../../context';
import {selectShouldPromptForAlerts} from '../../store/alerts/selectors';
import {
  closeAlertPrompt,
  requestAlertPermission,
} from '../../store/alerts/thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

/** Says what the alerts are for before the system's prompt, which appears only once. */
export function AlertPrompt() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {notifications} = useAdapters();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectShouldPromptForAlerts)) {
    return null;
  }
  return (
    <Card>
      <Row style={tw`gap-3`}>
        <IconTile icon="bell-ring-outline" />
        <View style={tw`flex-1`}>
          <Text variant="subtitle">{t('alerts.promptTitle')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('alerts.promptMessage')}
          </Text>
        </View>
      </Row>
      <Row>
        <Button
          variant="plain"
          size="compact"
          title={t('alerts.notNow')}
          onPress={() => dispatch(closeAlertPrompt())}
          style={tw`flex-1`}
        />
        <Button
          variant="secondary"
          size="compact"
          title={t('alerts.turnOn')}
          onPress={() => dispatch(requestAlertPermission(notifications))}
          style={tw`flex-1`}
        />
      </Row>
    </Card>
  );
}
