import {getBusinessDate} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Icon, Row, Text} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ApiResponse} from '../../services/api/types';
import {selectMemberById} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';

export type DeviceSync = ApiResponse<'get', '/devices'>['devices'][number];

/** A phone that has not synced today may hold orders that the reports lack. */
export function DeviceSyncLine({deviceSync}: {deviceSync: DeviceSync}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {memberId, lastSyncedAt} = deviceSync;
  const member = useAppSelector(state => selectMemberById(state, memberId));
  const isCurrent =
    getBusinessDate(lastSyncedAt, format.timeZone) >= format.today;

  return (
    <Row style={tw`items-start gap-1.5`}>
      <Icon
        name={isCurrent ? 'cloud-check-outline' : 'cloud-alert-outline'}
        size={16}
        color={isCurrent ? 'successText' : 'warningText'}
      />
      <Text
        variant="small"
        color={isCurrent ? 'secondaryText' : 'warningText'}
        style={tw`flex-1`}>
        {t('branches.phoneSynced', {
          name: member?.displayName ?? t('common.role.employee'),
          time: format.dateTime(lastSyncedAt),
        })}
      </Text>
    </Row>
  );
}
