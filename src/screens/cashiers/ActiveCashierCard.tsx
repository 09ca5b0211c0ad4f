import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Badge, Button, Card, Row, Text} from '../../components';
import {useTheme} from '../../context';
import type {CurrentMember} from '../../services/session/Session';
import {selectHasPin} from '../../store/cashiers/selectors';
import {useAppSelector} from '../../store/hooks';

export function ActiveCashierCard({member}: {member: CurrentMember}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const hasPin = useAppSelector(selectHasPin);
  const isOwner = member.role === 'owner';
  return (
    <Card>
      <Row style={tw`gap-3`}>
        <Avatar name={member.displayName} size={56} />
        <View style={tw`flex-1 items-start gap-1`}>
          <Text variant="title" numberOfLines={2} style={tw`max-w-full`}>
            {member.displayName}
          </Text>
          <Badge tone="success" icon="check" label={t('cashiers.active')} />
        </View>
      </Row>
      {!hasPin && (
        <Text variant="detail" color="secondaryText">
          {t(isOwner ? 'cashiers.ownerNoPin' : 'cashiers.noPin')}
        </Text>
      )}
      {!isOwner && (
        <Button
          variant={hasPin ? 'secondary' : 'primary'}
          size="compact"
          icon="dialpad"
          title={t(hasPin ? 'cashiers.changePin' : 'cashiers.setPin')}
          onPress={() => navigation.navigate('SetPin')}
        />
      )}
    </Card>
  );
}
