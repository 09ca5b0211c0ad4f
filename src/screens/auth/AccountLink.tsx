import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Icon, Text, Touchable} from '../../components';
import {useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/session/selectors';

/** Lets a user who has no business yet sign out or delete the account. */
export function AccountLink() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  return (
    <Touchable
      aria-label={`${t('account.title')}: ${user?.email}`}
      onPress={() => navigation.navigate('Account')}
      style={tw`-mb-2 mt-auto min-h-12 flex-row items-center justify-center gap-1.5`}>
      <Icon name="account-circle-outline" size={18} color="secondaryText" />
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        style={tw`shrink`}>
        {user?.email}
      </Text>
      <Icon name="chevron-right" size={18} color="secondaryText" />
    </Touchable>
  );
}
