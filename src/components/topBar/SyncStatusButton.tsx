import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../store/hooks';
import {
  selectFailedCount,
  selectPendingCount,
} from '../../store/outbox/selectors';
import {selectSyncStatus} from '../../store/sync/status';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../display/Icon';
import {SYNC_APPEARANCE} from '../display/syncAppearance';
import {Text} from '../display/Text';

const MAX_BADGE_COUNT = 99;

export function SyncStatusButton() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const status = useAppSelector(selectSyncStatus);
  const {icon, tone} = SYNC_APPEARANCE[status];
  const count = useAppSelector(
    status === 'failed' ? selectFailedCount : selectPendingCount,
  );

  return (
    <Touchable
      aria-label={t(`navigation.syncStatus.${status}`, {count})}
      onPress={() => navigation.navigate('Sync')}
      style={tw`h-12 w-12 items-center justify-center`}>
      <Icon name={icon} color={`${tone}Text`} size={24} />
      {count > 0 && (
        <View
          style={tw.style(
            'absolute right-0.5 top-1 min-w-4.5 items-center rounded-full px-1 py-px',
            status === 'failed' ? 'bg-dangerFill' : 'bg-neutralFill',
          )}>
          <Text
            variant="small"
            weight="bold"
            color="onFill"
            allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
