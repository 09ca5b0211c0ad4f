import {
  parseRupiah,
  validateAmount,
  validateNote,
  validatePositiveAmount,
  validateReason,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormError,
  MoneyField,
  TextField,
  useMutationForm,
  useSheetDiscardGuard,
  useToast,
  type SheetProps,
} from '../../components';
import {useFormat} from '../../context';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';

interface CashSheetProps extends SheetProps {
  kind: 'open' | 'cashIn' | 'cashOut';
  suggestedAmount?: number;
}

/** Records the opening float, or cash put into or taken out of the drawer. */
export function CashSheet({
  kind,
  suggestedAmount,
  visible,
  onClose,
}: CashSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const branchId = useAppSelector(selectCurrentBranch).id;
  const {control, isDirty, handleSave} = useMutationForm({
    defaultValues: {
      amount:
        suggestedAmount === undefined ? '' : format.number(suggestedAmount),
      note: '',
    },
    toMutation: ({amount, note}) => ({
      type: `drawer.${kind}`,
      payload: {branchId, amount: parseRupiah(amount) ?? 0, note: note.trim()},
    }),
    onSaved() {
      onClose();
      showToast(t(`drawer.sheet.${kind}.saved`));
    },
  });
  const {requestClose, discardSheet} = useSheetDiscardGuard(isDirty, onClose);

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t(`drawer.sheet.${kind}.title`)}
        subtitle={t(`drawer.sheet.${kind}.subtitle`)}
        onClose={requestClose}
        footer={
          <>
            <FormError control={control} />
            <Button title={t('common.save')} onPress={handleSave} />
          </>
        }>
        <MoneyField
          large
          control={control}
          name="amount"
          label={kind === 'open' ? t('drawer.float') : t('common.amount')}
          validate={amount =>
            kind === 'open'
              ? validateAmount(amount)
              : validatePositiveAmount(amount)
          }
        />
        {kind !== 'open' && (
          <TextField
            control={control}
            name="note"
            label={t('common.reason')}
            placeholder={t(`drawer.sheet.${kind}.example`)}
            validate={kind === 'cashOut' ? validateReason : validateNote}
          />
        )}
      </BottomSheet>
      {discardSheet}
    </>
  );
}
