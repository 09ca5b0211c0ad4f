import {validateReason, type Expense} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  ConfirmSheet,
  FormError,
  TextField,
  useMutationForm,
  useSheetDiscardGuard,
  useToast,
  type SheetProps,
} from '../../components';
import {useFormat} from '../../context';

export function VoidExpenseSheet({
  expense,
  visible,
  onClose,
}: SheetProps & {expense: Expense}) {
  const {t} = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const {control, isDirty, handleSave} = useMutationForm({
    defaultValues: {reason: ''},
    toMutation: ({reason}) => ({
      type: 'expense.void',
      payload: {expenseId: expense.id, reason: reason.trim()},
    }),
    onSaved() {
      onClose();
      showToast(t('expenses.void.saved'));
    },
  });
  const {requestClose, discardSheet} = useSheetDiscardGuard(isDirty, onClose);

  return (
    <>
      <ConfirmSheet
        visible={visible}
        tone="danger"
        icon="cancel"
        title={t('expenses.void.title', {
          amount: format.rupiah(expense.amount),
        })}
        message={t('expenses.void.message')}
        confirmLabel={t('expenses.void.confirm')}
        cancelLabel={t('common.back')}
        onConfirm={handleSave}
        onClose={requestClose}>
        <FormError control={control} />
        <TextField
          control={control}
          name="reason"
          label={t('common.reason')}
          validate={validateReason}
        />
      </ConfirmSheet>
      {discardSheet}
    </>
  );
}
