import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  EmptyState,
  IconTile,
  List,
  ListGroup,
  ListGroupItem,
  ListRow,
  SearchField,
  Text,
} from '../../../components';
import {useTheme} from '../../../context';
import {
  selectCustomers,
  selectRecentCustomers,
} from '../../../store/customers/selectors';
import {useAppSelector} from '../../../store/hooks';
import {CustomerRow} from '../../customers/CustomerRow';
import {useCashier} from '../CashierContext';
import {StepLayout} from '../StepLayout';
import {DraftCard} from './DraftCard';

/** Keeps "Add customer", which follows the matches, within a short scroll. */
const MAX_MATCH_COUNT = 30;

export function CustomerStep() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {selectCustomer, addCustomer} = useCashier();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const recentCustomers = useAppSelector(selectRecentCustomers);
  const matches = useAppSelector(state => selectCustomers(state, searchText));
  const firstMatches = matches.slice(0, MAX_MATCH_COUNT);
  const customers =
    searchText === ''
      ? [...new Set([...recentCustomers, ...firstMatches])]
      : firstMatches;
  const handleAdd = () => addCustomer(searchText);

  const addRow = (
    <ListGroup>
      <ListRow
        title={
          searchText === ''
            ? t('customers.add')
            : t('cashier.customer.addNamed', {name: searchText})
        }
        titleColor="primaryText"
        leading={<IconTile icon="account-plus-outline" round />}
        trailing={null}
        onPress={handleAdd}
      />
    </ListGroup>
  );
  const introduction = (
    <View style={tw`gap-3 pb-2`}>
      <DraftCard />
      {customers.length === 0 ? (
        <EmptyState
          icon="account-plus-outline"
          title={t('cashier.customer.emptyTitle')}
          message={t('cashier.customer.emptyMessage')}
          action={{label: t('customers.add'), onPress: handleAdd}}
        />
      ) : (
        <>
          {addRow}
          <Text
            role="heading"
            variant="label"
            color="secondaryText"
            style={tw`px-0.5 pt-1`}>
            {t('cashier.customer.listTitle')}
          </Text>
        </>
      )}
    </View>
  );
  const searchFooter = (
    <View style={tw.style('gap-3', customers.length > 0 && 'pt-3')}>
      {customers.length !== matches.length || customers.length === 0 ? (
        <Text variant="caption" color="secondaryText" align="center">
          {customers.length === 0
            ? t('customers.empty.noMatch', {text: searchText})
            : t('cashier.customer.moreMatches')}
        </Text>
      ) : null}
      {addRow}
    </View>
  );

  return (
    <StepLayout scrollable={false}>
      <View style={tw`px-4 pt-4`}>
        <SearchField
          surface="card"
          placeholder={t('customers.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <List
        data={customers}
        keyExtractor={customer => customer.id}
        contentContainerStyle={tw`px-4 pb-4 pt-3`}
        ListHeaderComponent={searchText === '' ? introduction : null}
        ListFooterComponent={searchText === '' ? null : searchFooter}
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === customers.length - 1}>
            <CustomerRow customer={item} onPress={selectCustomer} />
          </ListGroupItem>
        )}
      />
    </StepLayout>
  );
}
