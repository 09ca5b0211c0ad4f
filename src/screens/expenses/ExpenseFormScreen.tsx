import {
  EXPENSE_CATEGORIES,
  parseRupiah,
  validateNote,
  validatePositiveAmount,
  type ExpenseCategory,
  type PaymentMethod,
} from '@kilau/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  FieldFrame,
  FormError,
  MoneyField,
  PickerField,
  Screen,
  TextField,
  useDiscardGuard,
  useMethodOptions,
  useMutationForm,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {CATEGORY_ICONS} from './categoryIcons';

interface ExpenseValues {
  amount: string;
  category: ExpenseCategory;
  method: PaymentMethod;
  note: string;
}

export function ExpenseFormScreen({navigation}: ScreenProps<'ExpenseForm'>) {
  const {t} = useTranslation();
  const showToast = useToast();
  const methodOptions = useMethodOptions();
  const branch = useAppSelector(selectCurrentBranch);
  const {control, isDirty, handleSave} = useMutationForm<ExpenseValues>({
    defaultValues: {amount: '', category: 'supplies', method: 'cash', note: ''},
    toMutation: ({amount, category, method, note}) => ({
      type: 'expense.create',
      payload: {
        branchId: branch.id,
        amount: parseRupiah(amount) ?? 0,
        category,
        method,
        note: note.trim(),
      },
    }),
    onSaved() {
      allowLeave();
      showToast(t('expenses.saved'));
      navigation.goBack();
    },
  });
  const {allowLeave, discardSheet} = useDiscardGuard(isDirty);
  const categoryField = useController({control, name: 'category'}).field;

  return (
    <Screen
      title={t('expenses.add')}
      subtitle={branch.name}
      footer={
        <>
          <FormError control={control} />
          <Button title={t('common.save')} onPress={handleSave} />
        </>
      }>
      <Card>
        <MoneyField
          large
          control={control}
          name="amount"
          label={t('common.amount')}
          validate={validatePositiveAmount}
        />
        <FieldFrame label={t('expenses.category')}>
          <ChipRow>
            {EXPENSE_CATEGORIES.map(category => (
              <Chip
                key={category}
                icon={CATEGORY_ICONS[category]}
                label={t(`common.expenseCategory.${category}`)}
                selected={category === categoryField.value}
                onPress={() => categoryField.onChange(category)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
        <PickerField
          control={control}
          name="method"
          label={t('expenses.method')}
          hint={t('expenses.methodHint')}
          options={methodOptions}
        />
        <TextField
          control={control}
          name="note"
          label={t('common.note')}
          placeholder={t('expenses.notePlaceholder')}
          validate={validateNote}
        />
      </Card>
      {discardSheet}
    </Screen>
  );
}
