import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentMember} from '../../store/session/selectors';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {SyncCaption} from './SyncCaption';

/** Replaces an employee's branch title on a shared phone, to show who is active. */
export function CashierSwitcher() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const branch = useAppSelector(selectCurrentBranch);
  const {displayName} = useAppSelector(selectCurrentMember);
  return (
    <Touchable
      aria-label={t('navigation.switchCashierLabel', {name: displayName})}
      onPress={() => navigation.navigate('SwitchCashier')}
      style={tw`min-h-12 flex-1 justify-center pl-3`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        <Text variant="title" numberOfLines={1} style={tw`shrink`}>
          {branch.name}
        </Text>
        <View
          style={tw`max-w-3/5 flex-row items-center gap-1 rounded-full bg-primarySurface px-2 py-0.5`}>
          <Icon name="account-switch-outline" size={16} color="primaryText" />
          <Text
            variant="label"
            color="primaryText"
            numberOfLines={1}
            style={tw`shrink`}>
            {displayName}
          </Text>
        </View>
      </View>
      <SyncCaption />
    </Touchable>
  );
}
