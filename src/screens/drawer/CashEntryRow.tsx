import type {CashEntry, CashEntryKind, DatedCashEntry} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components';
import {useFormat} from '../../context';
import {selectMemberById} from '../../store/business/selectors';
import {selectDrawerEvents, selectExpenses} from '../../store/cash/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectOrderById} from '../../store/orders/selectors';
import type {RootState} from '../../store/types';

const ORDER_KINDS: CashEntryKind[] = ['payment', 'reversal', 'refund'];

/** The order's number, or the note of the expense or cash movement. */
function selectRecordLabel(state: RootState, recordId: string) {
  const isRecord = ({id}: {id: string}) => id === recordId;
  return (
    selectOrderById(state, recordId)?.orderNumber ??
    selectExpenses(state).find(isRecord)?.note ??
    selectDrawerEvents(state).find(isRecord)?.note
  );
}

/** A counted entry has no details once its record has left the phone's cache. */
export function CashEntryRow({
  entry,
}: {
  entry: CashEntry & Partial<DatedCashEntry>;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {kind, amount, occurredAt, memberId, recordId} = entry;
  const memberName = useAppSelector(
    state => memberId && selectMemberById(state, memberId)?.displayName,
  );
  const recordLabel = useAppSelector(
    state => recordId && selectRecordLabel(state, recordId),
  );
  const timeAndAuthor = [occurredAt && format.time(occurredAt), memberName]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      title={t(`drawer.entryKind.${kind}`)}
      subtitle={[recordLabel, timeAndAuthor].filter(Boolean).join('\n')}
      trailing={
        <Text
          variant="detail"
          weight="bold"
          color={amount > 0 ? 'successText' : 'dangerText'}>
          {format.signedRupiah(amount)}
        </Text>
      }
      onPress={
        recordId && ORDER_KINDS.includes(kind)
          ? () => navigation.navigate('OrderDetail', {orderId: recordId})
          : undefined
      }
    />
  );
}
