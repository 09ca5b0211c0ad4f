import type {Expense} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  ListRow,
  Row,
  SyncBadge,
  Text,
  useMemberName,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useAppSelector} from '../../store/hooks';
import {selectRecordSyncState} from '../../store/outbox/selectors';
import {CATEGORY_ICONS} from './categoryIcons';

export function ExpenseRow({
  expense,
  onPress,
}: {
  expense: Expense;
  onPress?: () => void;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {id, category, amount, method, note, voided} = expense;
  const authorName = useMemberName(expense.createdBy);
  const syncState = useAppSelector(state => selectRecordSyncState(state, id));
  const details = [
    format.dateTime(expense.createdAt),
    t(`common.method.${method}`),
    authorName,
  ].join(' · ');

  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      tone={voided ? 'neutral' : 'warning'}
      title={note || t(`common.expenseCategory.${category}`)}
      subtitle={details}
      trailing={
        <Text
          variant="detail"
          weight="bold"
          color={voided ? 'secondaryText' : 'text'}
          style={voided && tw`line-through`}>
          {format.rupiah(amount)}
        </Text>
      }
      onPress={onPress}>
      {(voided || syncState !== 'synced') && (
        <Row style={tw`mt-1.5 flex-wrap gap-1.5`}>
          {voided && (
            <Badge
              tone="danger"
              label={`${t('common.status.void')} · ${voided.reason}`}
            />
          )}
          <SyncBadge syncState={syncState} />
        </Row>
      )}
    </ListRow>
  );
}
