import type {Order} from '@kilau/domain';
import {shallowEqual} from 'react-redux';
import type {ReceiptSource} from '../../services/receipt/ReceiptSource';
import {
  selectBranchById,
  selectBusiness,
  selectCurrentBranch,
  selectMemberById,
} from '../../store/business/selectors';
import {selectCustomerById} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectServerAddress} from '../../store/preferences/selectors';

export function useReceiptSource(order: Order): ReceiptSource {
  return useAppSelector(
    state => ({
      order,
      business: selectBusiness(state),
      branch:
        selectBranchById(state, order.branchId) ?? selectCurrentBranch(state),
      customer: selectCustomerById(state, order.customerId),
      cashierName: selectMemberById(state, order.createdBy)?.displayName,
      serverAddress: selectServerAddress(state),
    }),
    shallowEqual,
  );
}
