import {CACHE_RETENTION_DAYS, sumBy, type Expense} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AmountText,
  Button,
  Card,
  EmptyState,
  Footnote,
  List,
  ListGroupItem,
  Row,
  Screen,
  SkeletonList,
  Text,
  useSheet,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {selectCurrentBranch} from '../../store/business/selectors';
import {selectExpenses} from '../../store/cash/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsOwner} from '../../store/session/selectors';
import {selectLastSyncedAt} from '../../store/sync/selectors';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {ExpenseRow} from './ExpenseRow';
import {VoidExpenseSheet} from './VoidExpenseSheet';

interface TotalCardProps {
  label: string;
  expenses: readonly Expense[];
  /** A date, or the `YYYY-MM` of a month. */
  period: string;
}

function TotalCard({label, expenses, period}: TotalCardProps) {
  const {tw} = useTheme();
  const format = useFormat();
  const countedExpenses = expenses.filter(
    expense => !expense.voided && expense.businessDate.startsWith(period),
  );
  return (
    <Card style={tw`flex-1 gap-0`}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <AmountText variant="heading">
        {format.rupiah(sumBy(countedExpenses, expense => expense.amount))}
      </AmountText>
    </Card>
  );
}

export function ExpenseListScreen({navigation}: ScreenProps<'ExpenseList'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {today} = useFormat();
  const syncNow = useSyncNow();
  const branch = useAppSelector(selectCurrentBranch);
  const isOwner = useAppSelector(selectIsOwner);
  const isDownloading = useAppSelector(selectLastSyncedAt) === null;
  const allExpenses = useAppSelector(selectExpenses);
  const [voidSheet, openVoidSheet] = useSheet(VoidExpenseSheet);
  // An employee sees no figures of another day.
  const expenses = isOwner
    ? allExpenses
    : allExpenses.filter(expense => expense.businessDate === today);
  const hasExpenses = expenses.length > 0;

  const totals = (
    <Row style={tw`pb-3`}>
      <TotalCard label={t('common.today')} expenses={expenses} period={today} />
      {isOwner && (
        <TotalCard
          label={t('expenses.thisMonth')}
          expenses={expenses}
          period={today.slice(0, 7)}
        />
      )}
    </Row>
  );
  const ownerHint = (
    <View style={tw`pt-3`}>
      <Footnote>
        {t('expenses.ownerHint', {dayCount: CACHE_RETENTION_DAYS})}
      </Footnote>
    </View>
  );

  return (
    <Screen
      scrollable={false}
      title={t('expenses.title')}
      subtitle={branch.name}
      footer={
        <Button
          icon="plus"
          title={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }>
      <List
        data={expenses}
        keyExtractor={expense => expense.id}
        onRefresh={syncNow}
        ListHeaderComponent={hasExpenses ? totals : null}
        ListFooterComponent={hasExpenses && isOwner ? ownerHint : null}
        ListEmptyComponent={
          isDownloading ? (
            <SkeletonList />
          ) : (
            <EmptyState
              icon="cart-outline"
              title={t('expenses.emptyTitle')}
              message={t('expenses.emptyMessage')}
            />
          )
        }
        renderItem={({item: expense, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === expenses.length - 1}>
            <ExpenseRow
              expense={expense}
              onPress={
                isOwner && !expense.voided
                  ? () => openVoidSheet({expense})
                  : undefined
              }
            />
          </ListGroupItem>
        )}
      />
      {voidSheet}
    </Screen>
  );
}
