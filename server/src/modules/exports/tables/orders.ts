import {getBalance, getRefundDue, sumBy} from '@kilau/domain';
import type {ReportQuery} from '../../reports/schemas';
import type {ExportContext} from '../context';
import {formatPhoneCell} from '../formatPhoneCell';
import {generateOrderBatches} from '../repository';
import {createTable, WIDE, type Table} from '../table';
import {getOrderColumns, omitIfVoid, omitUnlessVoid} from './orderColumns';

export function createOrderTable(
  context: ExportContext,
  range: ReportQuery,
): Table {
  const {read, text, getLocalTime, getMemberName} = context;
  const {columns} = text;
  return createTable(generateOrderBatches(read, range), [
    [columns.date, ({order}) => ({date: order.businessDate})],
    ...getOrderColumns(context),
    [columns.phone, ({customer}) => formatPhoneCell(customer?.phone)],
    [columns.subtotal, ({order}) => omitIfVoid(order, order.subtotal)],
    [columns.discount, ({order}) => omitIfVoid(order, order.discountAmount)],
    [
      columns.rounding,
      ({order}) => omitIfVoid(order, order.roundingAdjustment),
    ],
    [columns.total, ({order}) => omitIfVoid(order, order.total)],
    [columns.paid, ({order}) => omitIfVoid(order, order.paidAmount)],
    [columns.balance, ({order}) => omitIfVoid(order, getBalance(order))],
    [
      columns.paymentState,
      ({order}) => omitIfVoid(order, text.paymentStates[order.paymentState]),
    ],
    [
      columns.refunded,
      ({order}) => sumBy(order.refunds, ({amount}) => amount) || null,
    ],
    [columns.refundDue, ({order}) => getRefundDue(order) || null],
    [columns.voidAmount, ({order}) => omitUnlessVoid(order, order.total)],
    [columns.voidReason, ({order}) => order.voidReason, WIDE],
    [columns.replaces, item => item.replacedOrderNumber, WIDE],
    [
      columns.recordedAt,
      ({order}) => getLocalTime(order.createdAt, order.branchId),
    ],
    [columns.recordedBy, ({order}) => getMemberName(order.createdBy)],
    [
      columns.dueDate,
      ({order}) =>
        order.dueAt
          ? getLocalTime(order.dueAt, order.branchId)
          : {date: order.dueDate},
    ],
    [columns.pieceCount, ({order}) => order.pieceCount],
    [columns.fragrance, ({order}) => order.fragrance],
    [columns.rack, ({order}) => order.rackLocation],
    [columns.collector, ({order}) => order.collectorName],
    [columns.note, ({order}) => order.note, WIDE],
  ]);
}
