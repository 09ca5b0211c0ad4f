import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AmountText,
  Card,
  EmptyState,
  ListGroupItem,
  ListRow,
  METHOD_ICONS,
  PagedList,
  Screen,
  Text,
  useBranchFilterName,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {useApiQuery} from '../../store/api/useApiQuery';
import {usePagedApiQuery} from '../../store/api/usePagedApiQuery';
import {selectMembers} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';

export function MethodPaymentsScreen({
  navigation,
  route,
}: ScreenProps<'MethodPayments'>) {
  const {method, from, to, branchId} = route.params;
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();

  const members = useAppSelector(selectMembers);
  const query = {from, to, branch: branchId};
  const report = useApiQuery('/reports', {query});
  const pagedQuery = usePagedApiQuery('/reports/payments', {
    query: {...query, method},
  });
  const {pages, refetch} = pagedQuery;

  const payments = useMemo(
    () => pages?.flatMap(page => page.payments) ?? [],
    [pages],
  );
  const total = report.data?.byMethod.find(
    entry => entry.method === method,
  )?.amount;
  const branchName = useBranchFilterName(branchId);

  return (
    <Screen
      title={t(`common.method.${method}`)}
      subtitle={`${format.dateRange(from, to)} · ${branchName}`}
      scrollable={false}>
      <PagedList
        query={pagedQuery}
        emptyState={
          <EmptyState
            icon={METHOD_ICONS[method]}
            title={t('reports.payments.empty')}
          />
        }
        data={payments}
        keyExtractor={payment => payment.id}
        onRefresh={() => Promise.all([refetch(), report.refetch()])}

        ListHeaderComponent={
          total === undefined ? null : (
            <Card style={tw`mb-3 gap-0`}>
              <Text variant="caption" color="secondaryText">
                {t('reports.payments.total')}
              </Text>
              <AmountText>{format.rupiah(total)}</AmountText>
            </Card>
          )
        }

        renderItem={({item: payment, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === payments.length - 1}>
            <ListRow
              title={payment.customerName}
              subtitle={[
                format.dateTime(payment.paidAt),
                members.find(member => member.id === payment.receivedBy)
                  ?.displayName,
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={
                <Text weight="bold">{format.rupiah(payment.amount)}</Text>
              }
              onPress={() =>
                navigation.navigate('OrderDetail', {orderId: payment.orderId})
              }>
              <Text variant="small" color="secondaryText">
                {payment.orderNumber}
              </Text>
            </ListRow>
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
