import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Row, Text} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {LogEntry} from '../../services/logging/Logger';
import {formatLogDetails} from './formatLog';

const LEVEL_TONES = {
  info: 'neutral',
  warn: 'warning',
  error: 'danger',
} as const;

export function LogRow({entry}: {entry: LogEntry}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const details = formatLogDetails(entry);
  return (
    <View accessible style={tw`gap-1 px-4 py-3`}>
      <Row>
        <View style={tw`flex-1`}>
          <Text variant="detail" weight="semibold">
            {entry.event}
          </Text>
          <Text variant="small" color="secondaryText">
            {format.dateTime(entry.loggedAt)}
          </Text>
        </View>
        <Badge
          tone={LEVEL_TONES[entry.level]}
          label={t(`diagnostics.level.${entry.level}`)}
        />
      </Row>
      {details ? <Text variant="small">{details}</Text> : null}
    </View>
  );
}
