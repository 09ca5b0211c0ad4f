import {useTranslation} from 'react-i18next';
import {ConfirmSheet, DiscardSheet} from '../../components';
import {useCashier} from './CashierContext';
import {useDraftCustomerName} from './useDraftCustomerName';

/** The confirmations that protect an unsaved draft. */
export function DraftSheets() {
  const {t} = useTranslation();
  const {sheet, setSheet, discardDraft, assignCustomer} = useCashier();
  const name = useDraftCustomerName();
  const handleClose = () => setSheet(null);

  function handleDiscard() {
    handleClose();
    discardDraft();
  }

  function handleLeave() {
    handleClose();
    if (sheet?.kind === 'discardCorrection') {
      sheet.leaveScreen();
    }
  }

  function handleMove() {
    handleClose();
    if (sheet?.kind === 'draftConflict') {
      assignCustomer(sheet.customerId);
    }
  }

  function handleStartOver() {
    discardDraft();
    handleMove();
  }

  return (
    <>
      <ConfirmSheet
        visible={sheet?.kind === 'discardDraft'}
        tone="danger"
        icon="trash-can-outline"
        title={t('cashier.draft.discardTitle')}
        message={t('cashier.draft.discardMessage', {name})}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={handleDiscard}
        onClose={handleClose}
      />
      <ConfirmSheet
        visible={sheet?.kind === 'draftConflict'}
        tone="warning"
        icon="file-document-edit-outline"
        title={t('cashier.draft.conflictTitle')}
        message={t('cashier.draft.conflictMessage', {name})}
        confirmLabel={t('cashier.draft.startOver')}
        secondaryAction={{label: t('cashier.draft.move'), onPress: handleMove}}
        onConfirm={handleStartOver}
        onClose={handleClose}
      />
      <DiscardSheet
        visible={sheet?.kind === 'discardCorrection'}
        onDiscard={handleLeave}
        onClose={handleClose}
      />
    </>
  );
}
