import {
  addDays,
  calculateLineTotal,
  calculateOrderTotals,
  formatOrderNumber,
  getBusinessDate,
  type Branch,
  type Business,
  type Customer,
  type Order,
} from '@kilau/domain';
import {i18n} from '../../i18n';
import type {ReceiptSource} from '../../services/receipt/ReceiptSource';
import {
  selectBusiness,
  selectCurrentBranch,
} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectServerAddress} from '../../store/preferences/selectors';
import {selectCurrentMember} from '../../store/session/selectors';
import {selectCurrentTime} from '../../store/time/selectors';

const EXAMPLE_ID = 'example';

function createExampleCustomer(now: string): Customer {
  return {
    id: EXAMPLE_ID,
    version: 0,
    name: 'Sari Wulandari',
    phone: null,
    address: '',
    note: '',
    archived: false,
    hasOrders: true,
    deleted: false,
    updatedAt: now,
  };
}

function createExampleOrder(
  business: Business,
  branch: Branch,
  now: string,
): Order {
  const businessDate = getBusinessDate(now, branch.timeZone);
  const pricing = {quantity: 3.5, unitPrice: 8_000};
  const line = {
    ...pricing,
    id: EXAMPLE_ID,
    serviceId: EXAMPLE_ID,
    serviceName: i18n.getFixedT(business.language)(
      'catalog.starter.name.washAndIron',
    ),
    unit: 'kg' as const,
    lineTotal: calculateLineTotal(pricing),
  };
  const priced = {
    lines: [line],
    discount: {type: 'amount' as const, value: 0},
    rounding: {
      mode: business.roundingMode,
      multiple: business.roundingMultiple,
    },
  };
  return {
    ...priced,
    ...calculateOrderTotals(priced),
    id: EXAMPLE_ID,
    version: 0,
    orderNumber: formatOrderNumber({
      branchCode: branch.branchCode,
      businessDate,
      deviceCode: '',
      sequenceNumber: 7,
    }),
    branchId: branch.id,
    customerId: EXAMPLE_ID,
    trackingToken: '5f3c9a1e7b2d4c68a0e1f7d3b9c2486e',
    businessDate,
    createdBy: EXAMPLE_ID,
    createdAt: now,
    updatedAt: now,
    status: 'received',
    paidAmount: 0,
    paymentState: 'unpaid',
    payments: [],
    reversals: [],
    refunds: [],
    statusEvents: [],
    openedMessages: [],
    note: '',
    dueDate: addDays(businessDate, 2),
    dueAt: null,
    pieceCount: null,
    fragrance: null,
    rackLocation: null,
    collectorName: null,
    voidReason: null,
    replacesOrderId: null,
    replacedByOrderId: null,
    carriedAmount: 0,
  };
}

/** An order that is never saved, for the receipt and message previews. */
export function useExampleSource(): ReceiptSource & {customer: Customer} {
  const business = useAppSelector(selectBusiness);
  const branch = useAppSelector(selectCurrentBranch);
  const member = useAppSelector(selectCurrentMember);
  const serverAddress = useAppSelector(selectServerAddress);
  const now = useAppSelector(selectCurrentTime);
  return {
    business,
    branch,
    serverAddress,
    cashierName: member.displayName,
    customer: createExampleCustomer(now),
    order: createExampleOrder(business, branch, now),
  };
}
