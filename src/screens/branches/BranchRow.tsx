import type {Branch} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, ListRow, Row, Text} from '../../components';
import {useTheme} from '../../context';
import {DeviceSyncLine, type DeviceSync} from './DeviceSyncLine';

const MAX_VISIBLE_DEVICE_COUNT = 4;

interface BranchRowProps {
  branch: Branch;
  /** Latest first; `undefined` until loaded. */
  deviceSyncs: DeviceSync[] | undefined;
  onPress: () => void;
}

export function BranchRow({branch, deviceSyncs, onPress}: BranchRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <ListRow
      icon="storefront-outline"
      tone={branch.active ? 'primary' : 'neutral'}
      title={branch.name}
      subtitle={[branch.branchCode, branch.address].filter(Boolean).join(' · ')}
      onPress={onPress}>
      {!branch.active && (
        <Row style={tw`pt-1.5`}>
          <Badge label={t('common.inactive')} />
        </Row>
      )}
      {branch.active && deviceSyncs && (
        <View style={tw`gap-1 pt-1.5`}>
          {deviceSyncs.length === 0 && (
            <Text variant="small" color="secondaryText">
              {t('branches.noPhones')}
            </Text>
          )}
          {deviceSyncs.slice(0, MAX_VISIBLE_DEVICE_COUNT).map(deviceSync => (
            <DeviceSyncLine
              key={deviceSync.deviceCode}
              deviceSync={deviceSync}
            />
          ))}
        </View>
      )}
    </ListRow>
  );
}
