import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ConnectionBanner,
  EmptyState,
  ErrorBanner,
  ErrorState,
  PickerInput,
  Screen,
  Section,
  ServerConfirmSheet,
  SkeletonList,
  useToast,
} from '../../components';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useApi} from '../../store/api/useApi';
import {useApiQuery} from '../../store/api/useApiQuery';
import {
  selectActiveBranches,
  selectCurrentBranch,
} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {InviteCard} from './InviteCard';

export function InviteScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const branches = useAppSelector(selectActiveBranches);
  const currentBranch = useAppSelector(selectCurrentBranch);
  const {data, errorCode, isLoading, refetch} = useApiQuery('/invites');
  const [selectedBranchId, setSelectedBranchId] = useState(currentBranch.id);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [codeToRevoke, setCodeToRevoke] = useState<string>();

  const branch =
    branches.find(({id}) => id === selectedBranchId) ??
    branches[0] ??
    currentBranch;

  async function handleCreate() {
    setErrorMessage(undefined);
    try {
      await api.post('/invites', {body: {branchId: branch.id}});
      await refetch();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function handleRevoke() {
    if (codeToRevoke) {
      await api.delete('/invites/{inviteCode}', {
        path: {inviteCode: codeToRevoke},
      });
      await refetch();
    }
    return t('staff.invite.revoked');
  }

  return (
    <Screen
      title={t('staff.invite.title')}
      banner={<ConnectionBanner />}
      onRefresh={refetch}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            icon="plus"
            title={t('staff.invite.create')}
            onPress={handleCreate}
          />
        </>
      }>
      <Card>
        <PickerInput
          label={t('common.branch')}
          hint={t('staff.invite.intro')}
          options={branches.map(({id, name}) => ({value: id, label: name}))}
          value={branch.id}
          onChange={setSelectedBranchId}
        />
      </Card>
      <Section title={t('staff.invite.open')}>
        {isLoading && <SkeletonList rowCount={2} />}
        {errorCode ? (
          <ErrorState message={getErrorMessage(errorCode)} onRetry={refetch} />
        ) : null}
        {data?.invites.length === 0 && (
          <EmptyState
            icon="ticket-outline"
            title={t('staff.invite.emptyTitle')}
            message={t('staff.invite.emptyMessage')}
          />
        )}
        {data?.invites.map(invite => (
          <InviteCard
            key={invite.inviteCode}
            invite={invite}
            onRevoke={() => setCodeToRevoke(invite.inviteCode)}
          />
        ))}
      </Section>
      <ServerConfirmSheet
        visible={codeToRevoke !== undefined}
        tone="danger"
        icon="trash-can-outline"
        title={t('staff.invite.revokeTitle', {inviteCode: codeToRevoke})}
        message={t('staff.invite.revokeMessage')}
        confirmLabel={t('staff.invite.revoke')}
        onConfirm={handleRevoke}
        onSuccess={showToast}
        onClose={() => setCodeToRevoke(undefined)}
      />
    </Screen>
  );
}
