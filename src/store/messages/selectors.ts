import {
  renderMessageTemplate,
  type Order,
  type TemplateStatus,
} from '@kilau/domain';
import {getMessageValues} from '../../services/messages/getMessageValues';
import {
  selectBusiness,
  selectCurrentBranch,
  selectTemplateByStatus,
} from '../business/selectors';
import {selectCustomerById} from '../customers/selectors';
import {selectServerAddress} from '../preferences/selectors';
import type {RootState} from '../types';

export function selectCustomerPhone(
  state: RootState,
  order: Order,
): string | null {
  return selectCustomerById(state, order.customerId)?.phone ?? null;
}

/** The template for `status`, filled in for an order of the selected branch. */
export function selectMessageText(
  state: RootState,
  order: Order,
  status: TemplateStatus,
): string {
  const values = getMessageValues({
    order,
    customer: selectCustomerById(state, order.customerId) ?? {name: ''},
    branch: selectCurrentBranch(state),
    language: selectBusiness(state).language,
    serverAddress: selectServerAddress(state),
  });
  return renderMessageTemplate(
    selectTemplateByStatus(state, status)?.body ?? '',
    values,
  );
}

/** Whether reaching `status` offers its message without being asked. */
export function selectIsMessageOffered(
  state: RootState,
  order: Order,
  status: TemplateStatus,
): boolean {
  return (
    selectTemplateByStatus(state, status)?.enabled === true &&
    selectCustomerPhone(state, order) !== null
  );
}
