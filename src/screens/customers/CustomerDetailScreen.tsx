import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionSheet,
  Banner,
  Button,
  EmptyState,
  IconButton,
  List,
  OlderOrdersFooter,
  OrderCard,
  Screen,
  SkeletonList,
  Text,
  useSheet,
  useToast,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {selectCustomerById} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectCustomerOrders} from '../../store/orders/selectors';
import {useOlderOrders} from '../../store/orders/useOlderOrders';
import {BalanceCard} from './BalanceCard';
import {ContactCard} from './ContactCard';
import {DeleteCustomerSheet} from './DeleteCustomerSheet';
import {useSetArchived} from './useSetArchived';

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>) {
  const {customerId} = route.params;
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const showToast = useToast();
  const setArchived = useSetArchived();
  const customer = useAppSelector(state =>
    selectCustomerById(state, customerId),
  );
  const orders = useAppSelector(state =>
    selectCustomerOrders(state, customerId),
  );
  const olderOrders = useOlderOrders({customerId});
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [deleteSheet, openDeleteSheet] = useSheet(DeleteCustomerSheet);

  function handleDeleted() {
    showToast(t('customers.deletedToast'));
    // The user may have left while the request was in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!customer || customer.deleted) {
    return (
      <Screen title={t('customers.title')}>
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('customers.detail.notFoundTitle')}
          message={t('customers.detail.notFoundMessage')}
          action={{label: t('common.back'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      title={t('customers.title')}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('customers.edit')}
            onPress={() => navigation.push('CustomerForm', {customerId})}
          />
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      banner={
        customer.archived && (
          <Banner
            fullWidth
            tone="neutral"
            icon="archive-outline"
            message={t('customers.detail.archivedNotice')}
          />
        )
      }
      footer={
        customer.archived ? (
          <Button
            variant="secondary"
            title={t('customers.restore')}
            onPress={() => setArchived(customerId, false)}
          />
        ) : (
          <Button
            icon="plus"
            title={t('cashier.title')}
            onPress={() => navigation.navigate('NewOrder', {customerId})}
          />
        )
      }>
      <List
        data={orders}
        keyExtractor={order => order.id}
        onEndReached={olderOrders.errorCode ? undefined : olderOrders.loadMore}
        ListHeaderComponent={
          <View style={tw`gap-3 pb-2`}>
            <ContactCard customer={customer} />
            <BalanceCard orders={orders} />
            <Text role="heading" weight="bold" style={tw`px-0.5 pt-1.5`}>
              {t('customers.detail.orders')}
            </Text>
          </View>
        }
        ListEmptyComponent={
          olderOrders.isLoading ? (
            <SkeletonList rowCount={2} />
          ) : (
            <Text variant="detail" color="secondaryText" style={tw`px-0.5`}>
              {t('customers.detail.noOrders')}
            </Text>
          )
        }
        ListFooterComponent={
          customer.hasOrders ? (
            <OlderOrdersFooter
              {...olderOrders}
              isListEmpty={orders.length === 0}
            />
          ) : null
        }
        renderItem={({item}) => (
          <View style={tw`pb-2`}>
            <OrderCard
              order={item}
              title={format.relativeDate(item.businessDate)}
              onPress={() => navigation.push('OrderDetail', {orderId: item.id})}
            />
          </View>
        )}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={customer.name}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          !customer.archived && {
            label: t('customers.archive'),
            icon: 'archive-outline',
            onPress: () => setArchived(customerId, true),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: () =>
              openDeleteSheet({customer, onDeleted: handleDeleted}),
          },
        ]}
      />
      {deleteSheet}
    </Screen>
  );
}
