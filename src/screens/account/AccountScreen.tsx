import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Badge,
  Card,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '../../components';
import {useTheme} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectServerAddress} from '../../store/preferences/selectors';
import {selectOptionalMember, selectUser} from '../../store/session/selectors';
import {SignOutButton} from './SignOutButton';

export function AccountScreen({navigation}: ScreenProps<'Account'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const user = useAppSelector(selectUser);
  const serverAddress = useAppSelector(selectServerAddress);
  const role = useAppSelector(selectOptionalMember)?.role;

  return (
    <Screen
      title={t('account.title')}
      footer={<SignOutButton variant="secondary" />}>
      <Card style={tw`items-center gap-2 py-5`}>
        <Avatar name={user?.displayName ?? ''} size={64} />
        <Text variant="title" align="center" style={tw`self-stretch`}>
          {user?.displayName}
        </Text>
        <Text
          variant="detail"
          color="secondaryText"
          align="center"
          style={tw`-mt-2 self-stretch`}>
          {user?.email}
        </Text>
        {role && <Badge tone="primary" label={t(`common.role.${role}`)} />}
      </Card>
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="server-outline"
          tone="neutral"
          title={t('auth.server.title')}
          subtitle={serverAddress}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="account-remove-outline"
          tone="danger"
          title={t('account.delete.title')}
          titleColor="dangerText"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
