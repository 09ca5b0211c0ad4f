import {DAY_MILLISECONDS, HOUR_MILLISECONDS, type Branch} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Icon, Row, Text} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ApiResponse} from '../../services/api/types';
import {selectMemberById} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentTime} from '../../store/time/selectors';

type DeviceSync = ApiResponse<'get', '/devices'>['devices'][number];

/** The first phone's order numbers have no letter, and the second's have `B`. */
const FIRST_DEVICE_CODE = 'A';

/** A phone that is this far behind the branch's latest has been replaced. */
const RETIRED_AFTER_MILLISECONDS = 30 * DAY_MILLISECONDS;

/**
 * Each phone has its own state: the owner's phone also syncs the branch that it
 * shows, and must not make an offline counter look up to date.
 */
function PhoneRow({device}: {device: DeviceSync}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const now = useAppSelector(selectCurrentTime);
  const member = useAppSelector(state =>
    selectMemberById(state, device.memberId),
  );
  const isBehind =
    Date.parse(now) - Date.parse(device.lastSyncedAt) > HOUR_MILLISECONDS;
  const phoneName = t('sync.phones.phone', {
    code: device.deviceCode || FIRST_DEVICE_CODE,
  });
  return (
    <Row accessible>
      <Icon name="cellphone" size={20} color="secondaryText" />
      <View style={tw`flex-1`}>
        <Text variant="detail" weight="semibold" numberOfLines={1}>
          {member ? `${phoneName} · ${member.displayName}` : phoneName}
        </Text>
        <Text variant="small" color="secondaryText">
          {format.dateTime(device.lastSyncedAt)}
        </Text>
      </View>
      <Badge
        tone={isBehind ? 'warning' : 'success'}
        label={t(isBehind ? 'sync.phones.behind' : 'sync.phones.current')}
      />
    </Row>
  );
}

interface BranchPhonesRowProps {
  branch: Branch;
  devices: DeviceSync[];
}

export function BranchPhonesRow({branch, devices}: BranchPhonesRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const getSyncTime = (device: DeviceSync) => Date.parse(device.lastSyncedAt);
  const latestSyncTime = Math.max(...devices.map(getSyncTime));
  const devicesInUse = devices.filter(
    device => latestSyncTime - getSyncTime(device) < RETIRED_AFTER_MILLISECONDS,
  );
  return (
    <View style={tw`gap-2 px-4 py-3`}>
      <Text variant="subtitle" numberOfLines={2}>
        {branch.name}
      </Text>
      {devices.length === 0 && (
        <Text variant="caption" color="secondaryText">
          {t('sync.phones.never')}
        </Text>
      )}
      {devicesInUse.map(device => (
        <PhoneRow key={device.deviceCode} device={device} />
      ))}
    </View>
  );
}
