import type {Mutation} from '@kilau/domain';
import {View} from 'react-native';
import {IconTile, Row, Text} from '../../components';
import {useTheme} from '../../context';
import {useRecordDescription} from './useRecordDescription';

export function RecordSummary({mutation}: {mutation: Mutation}) {
  const {tw} = useTheme();
  const {icon, title, subject, amount, authorship} =
    useRecordDescription(mutation);
  return (
    <Row accessible style={tw`gap-3`}>
      <IconTile icon={icon} tone="neutral" />
      <View style={tw`flex-1`}>
        <Row style={tw`flex-wrap justify-between gap-y-0`}>
          <Text variant="subtitle" style={tw`shrink`}>
            {title}
          </Text>
          {amount ? <Text variant="subtitle">{amount}</Text> : null}
        </Row>
        {subject ? (
          <Text variant="caption" numberOfLines={1}>
            {subject}
          </Text>
        ) : null}
        <Text variant="small" color="secondaryText" numberOfLines={1}>
          {authorship}
        </Text>
      </View>
    </Row>
  );
}
