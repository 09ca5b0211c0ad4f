import {useTranslation} from 'react-i18next';
import type {SheetProps} from '../sheets/BottomSheet';
import {ConfirmSheet} from '../sheets/ConfirmSheet';

export function DiscardSheet({
  onDiscard,
  ...sheetProps
}: SheetProps & {onDiscard: () => void}) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      tone="danger"
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}
