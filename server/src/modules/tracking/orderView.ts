import {
  formatPhoneNumber,
  formatQuantity,
  formatRupiah,
  formatSignedRupiah,
  getBalance,
  getBusinessDate,
  getBusinessTime,
  getWhatsAppLink,
  PROGRESS_STATUSES,
  type Language,
  type OrderStatus,
  type Unit,
} from '@kilau/domain';
import {formatLongDate, formatShortDate} from './formatDate';
import type {TrackedLine, TrackedOrder} from './repository';
import {TRACKING_TEXT} from './text';

const UNIT_SUFFIXES = {kg: ' kg', item: '', m2: ' m²'};
/** Shops often save a customer as `Bu Siti`, whose first name is not `Bu`. */
const FIRST_NAME_PATTERN =
  /^((bu|ibu|pak|bapak|bpk|mas|mbak|mba|kak|bang|om|tante|mr|mrs|ms|dr|hj?)\.?\s+)?\S+/i;
const INDONESIAN_MOBILE_PREFIX = '628';

/** Everything that views/order.eta shows, as text. */
export function createOrderView(order: TrackedOrder) {
  const {language, orderNumber, businessName} = order;
  const text = TRACKING_TEXT[language];
  const firstName = FIRST_NAME_PATTERN.exec(order.customerName.trim())?.[0];
  return {
    language,
    text,
    title: `${text.headlines[order.status]} · ${businessName}`,
    businessName,
    orderNumber,
    status: order.status,
    paymentState: order.paymentState,
    isCorrected: order.isCorrected,
    greeting: text.greet(firstName ?? ''),
    milestone: getMilestone(order),
    steps: getSteps(order),
    lines: order.lines.map(line => ({
      name: line.serviceName,
      calculation: `${formatMeasure(line.quantity, line.unit, language)} × ${formatRupiah(line.unitPrice, language)}`,
      measurement: describeMeasurement(line, language),
      amount: formatRupiah(line.lineTotal, language),
    })),
    totals: getTotals(order),
    branch: getBranchContact(order),
  };
}

function findChangeTime(order: TrackedOrder, status: OrderStatus) {
  return order.statusEvents.find(event => event.toStatus === status)?.changedAt;
}

/** The due date while work remains; afterwards, when the status was reached. */
function getMilestone(order: TrackedOrder) {
  const {status, language, timeZone} = order;
  const {milestones} = TRACKING_TEXT[language];
  const isInProgress = status === 'received' || status === 'processing';
  const timestamp = isInProgress ? order.dueAt : findChangeTime(order, status);
  const date = timestamp ? getBusinessDate(timestamp, timeZone) : order.dueDate;
  const time = timestamp ? ` · ${getBusinessTime(timestamp, timeZone)}` : '';
  return {
    label: isInProgress ? milestones.due : milestones[status],
    value: formatLongDate(date, language) + time,
  };
}

function getSteps(order: TrackedOrder) {
  const text = TRACKING_TEXT[order.language];
  const currentIndex = PROGRESS_STATUSES.findIndex(
    status => status === order.status,
  );
  return PROGRESS_STATUSES.map((status, index) => {
    const changedAt = findChangeTime(order, status);
    return {
      label: text.steps[status],
      isReached: index <= currentIndex,
      isCurrent: index === currentIndex,
      date: changedAt
        ? formatShortDate(
            getBusinessDate(changedAt, order.timeZone),
            order.language,
          )
        : '',
    };
  });
}

function formatMeasure(quantity: number, unit: Unit, language: Language) {
  return formatQuantity(quantity, language) + UNIT_SUFFIXES[unit];
}

/** What was measured, where it differs from the billed quantity. */
function describeMeasurement(line: TrackedLine, language: Language) {
  const {dimensions, measuredQuantity} = line;
  if (measuredQuantity) {
    const weight = formatMeasure(measuredQuantity, line.unit, language);
    return TRACKING_TEXT[language].describeMinimum(weight);
  }
  return (
    dimensions &&
    `${formatQuantity(dimensions.length, language)} m × ${formatQuantity(dimensions.width, language)} m`
  );
}

function getTotals(order: TrackedOrder) {
  const {language, discountAmount, roundingAdjustment} = order;
  const text = TRACKING_TEXT[language];
  const format = (amount: number) => formatRupiah(amount, language);
  const balance = getBalance(order);
  return [
    (discountAmount !== 0 || roundingAdjustment !== 0) && {
      label: text.subtotal,
      amount: format(order.subtotal),
      emphasis: 'minor',
    },
    discountAmount !== 0 && {
      label: text.discount,
      amount: format(-discountAmount),
      emphasis: 'minor',
    },
    roundingAdjustment !== 0 && {
      label: text.rounding,
      amount: formatSignedRupiah(roundingAdjustment, language),
      emphasis: 'minor',
    },
    {label: text.total, amount: format(order.total), emphasis: 'major'},
    {label: text.paid, amount: format(order.paidAmount), emphasis: 'minor'},
    {
      label: text.balance,
      amount: format(balance),
      emphasis: balance > 0 ? 'major due' : 'minor',
    },
  ].filter(row => row !== false);
}

function getBranchContact(order: TrackedOrder) {
  const digits = order.branchPhone;
  return {
    name: order.branchName,
    address: order.branchAddress,
    phone: digits && formatPhoneNumber(digits),
    callUrl: digits && `tel:+${digits}`,
    whatsAppUrl:
      digits.startsWith(INDONESIAN_MOBILE_PREFIX) &&
      getWhatsAppLink(digits, order.orderNumber),
  };
}
