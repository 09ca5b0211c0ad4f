import {
  createDrawerClosing,
  parseRupiah,
  validateNote,
  type DrawerShift,
} from '@kilau/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AmountRow,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  Footnote,
  FormError,
  MoneyField,
  Row,
  Screen,
  TextField,
  useDiscardGuard,
  useMutationForm,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {
  selectOpenShift,
  selectShiftByOpeningId,
} from '../../store/drawer/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsOwner} from '../../store/session/selectors';
import {selectIsOnline} from '../../store/sync/selectors';
import {DifferenceBadge} from './DifferenceBadge';

function CountForm({
  shift,
  onClosed,
}: {
  shift: DrawerShift;
  onClosed: () => void;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const isOwner = useAppSelector(selectIsOwner);
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);
  const closing = createDrawerClosing(shift);
  const {form, control, isDirty, handleSave} = useMutationForm({
    defaultValues: {amount: '', note: ''},
    toMutation: ({amount, note}) => ({
      type: 'drawer.close',
      payload: {
        branchId: shift.opening.branchId,
        amount: parseRupiah(amount) ?? 0,
        note: note.trim(),
        closing,
      },
    }),
    onSaved() {
      allowLeave();
      setIsConfirming(false);
      onClosed();
    },
  });
  const {allowLeave, discardSheet} = useDiscardGuard(isDirty);
  const countedAmount = parseRupiah(useWatch({control, name: 'amount'}));

  return (
    <Screen
      title={t('drawer.close.action')}
      banner={
        !isOnline && (
          <Banner
            fullWidth
            icon="wifi-off"
            message={t('drawer.close.offline')}
          />
        )
      }
      footer={
        <Button
          title={t('common.continue')}
          onPress={form.handleSubmit(() => setIsConfirming(true))}
        />
      }>
      <Card>
        <MoneyField
          large
          control={control}
          name="amount"
          label={t('drawer.counted')}
          hint={t('drawer.close.countHint')}
        />
        <TextField
          control={control}
          name="note"
          label={t('common.note')}
          placeholder={t('common.optional')}
          validate={validateNote}
        />
      </Card>
      {isOwner ? (
        <Card>
          <AmountRow
            variant="item"
            label={t('drawer.expected')}
            value={format.rupiah(closing.expectedAmount)}
          />
          {countedAmount !== null && (
            <Row style={tw`justify-end`}>
              <DifferenceBadge
                difference={countedAmount - closing.expectedAmount}
              />
            </Row>
          )}
        </Card>
      ) : (
        <Footnote>{t('drawer.close.blindCount')}</Footnote>
      )}
      <ConfirmSheet
        visible={isConfirming}
        icon="lock-outline"
        title={t('drawer.close.confirmTitle', {
          amount: format.rupiah(countedAmount ?? 0),
        })}
        message={t('drawer.close.confirmMessage')}
        confirmLabel={t('drawer.close.action')}
        onConfirm={handleSave}
        onClose={() => setIsConfirming(false)}>
        <FormError control={control} />
      </ConfirmSheet>
      {discardSheet}
    </Screen>
  );
}

export function DrawerCloseScreen({navigation}: ScreenProps<'DrawerClose'>) {
  const {t} = useTranslation();
  // The form stays with the shift that it opened on, even once that is closed.
  const [openingId = ''] = useState(
    useAppSelector(selectOpenShift)?.opening.id,
  );
  const shift = useAppSelector(state =>
    selectShiftByOpeningId(state, openingId),
  );
  const handleShowSummary = () =>
    navigation.replace('DrawerShift', {openingId});

  if (!shift || shift.close) {
    return (
      <Screen title={t('drawer.close.action')}>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('drawer.closedTitle')}
          action={
            shift && {
              label: t('drawer.close.showSummary'),
              onPress: handleShowSummary,
            }
          }
        />
      </Screen>
    );
  }
  return <CountForm shift={shift} onClosed={handleShowSummary} />;
}
