import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AmountRow,
  Banner,
  Card,
  ConfirmSheet,
  Text,
  useToast,
} from '../../components';
import {useFormat} from '../../context';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDiscardPlan} from '../../store/outbox/selectors';
import {discardEntry} from '../../store/outbox/thunks';
import {RecordSummary} from './RecordSummary';

const MAX_LISTED_COUNT = 10;

interface DiscardRecordSheetProps {
  /** `null` closes the sheet. */
  mutationId: string | null;
  onClose: () => void;
}

export function DiscardRecordSheet({
  mutationId,
  onClose,
}: DiscardRecordSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const {entries, amount} = useAppSelector(state =>
    selectDiscardPlan(state, mutationId ?? ''),
  );
  const count = entries.length;

  function handleClose() {
    setHasStorageFailed(false);
    onClose();
  }

  function handleConfirm() {
    if (mutationId && dispatch(discardEntry(mutationId))) {
      showToast(t('sync.discard.done', {count}));
      handleClose();
    } else {
      setHasStorageFailed(true);
    }
  }

  return (
    <ConfirmSheet
      visible={count > 0}
      tone="danger"
      icon="delete-outline"
      title={t('sync.discard.title', {count})}
      message={t('sync.discard.message', {count})}
      confirmLabel={t('sync.discard.action')}
      onConfirm={handleConfirm}
      onClose={handleClose}>
      {hasStorageFailed && (
        <Banner tone="danger" message={t('errors.storage_failed')} />
      )}
      {amount > 0 && (
        <AmountRow
          variant="total"
          label={t('sync.discard.amount')}
          detail={count > 1 ? t('sync.discard.amountHint') : undefined}
          value={format.rupiah(amount)}
          valueColor="dangerText"
        />
      )}
      <Card>
        {entries.slice(0, MAX_LISTED_COUNT).map(({mutation}) => (
          <RecordSummary key={mutation.id} mutation={mutation} />
        ))}
        {count > MAX_LISTED_COUNT && (
          <Text variant="caption" color="secondaryText">
            {t('sync.discard.more', {
              number: format.number(count - MAX_LISTED_COUNT),
            })}
          </Text>
        )}
      </Card>
    </ConfirmSheet>
  );
}
