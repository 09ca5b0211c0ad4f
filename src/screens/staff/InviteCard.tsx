import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, IconButton, Row, Text, useToast} from '../../components';
import {useAdapters, useFormat, useTheme} from '../../context';
import type {ApiResponse} from '../../services/api/types';
import {selectBranchById, selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectServerAddress} from '../../store/preferences/selectors';

type Invite = ApiResponse<'post', '/invites'>;

interface InviteCardProps {
  invite: Invite;
  onRevoke: () => void;
}

export function InviteCard({invite, onRevoke}: InviteCardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const showToast = useToast();
  const {sharing} = useAdapters();
  const business = useAppSelector(selectBusiness);
  const branch = useAppSelector(state =>
    selectBranchById(state, invite.branchId),
  );
  const serverAddress = useAppSelector(selectServerAddress);

  const {inviteCode} = invite;
  const details = {
    inviteCode,
    serverAddress,
    businessName: business.name,
    branchName: branch?.name,
    expiry: format.fullDateTime(invite.expiresAt),
  };

  async function handleShare() {
    try {
      await sharing.shareText({
        title: t('staff.invite.title'),
        text: t('staff.invite.shareText', details),
      });
    } catch {
      showToast(t('staff.invite.shareFailed'), 'danger');
    }
  }

  return (
    <Card>
      <View style={tw`items-center gap-1`}>
        <Text
          selectable
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={tw`tracking-[2px]`}>
          {inviteCode}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {t('staff.invite.validity', details)}
        </Text>
      </View>
      <Row>
        <Button
          variant="secondary"
          icon="share-variant-outline"
          title={t('staff.invite.share')}
          onPress={handleShare}
          style={tw`flex-1`}
        />
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={t('staff.invite.revoke')}
          onPress={onRevoke}
        />
      </Row>
    </Card>
  );
}
