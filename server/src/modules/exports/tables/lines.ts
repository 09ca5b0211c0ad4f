import type {ReportQuery} from '../../reports/schemas';
import type {ExportContext, Reader} from '../context';
import {generateOrderBatches} from '../repository';
import {createTable, WIDE, type Table} from '../table';
import {getOrderColumns, omitIfVoid, omitUnlessVoid} from './orderColumns';

export function createLineTable(
  context: ExportContext,
  range: ReportQuery,
): Table {
  const {columns, units} = context.text;
  return createTable(generateLineBatches(context.read, range), [
    [columns.date, ({order}) => ({date: order.businessDate})],
    ...getOrderColumns(context),
    [columns.service, ({line}) => line.serviceName, WIDE],
    [columns.quantity, ({line}) => line.quantity],
    [columns.unit, ({line}) => units[line.unit]],
    [columns.unitPrice, ({line}) => line.unitPrice],
    [columns.lineTotal, ({order, line}) => omitIfVoid(order, line.lineTotal)],
    [
      columns.voidAmount,
      ({order, line}) => omitUnlessVoid(order, line.lineTotal),
    ],
    [columns.listPrice, ({line}) => line.listPrice ?? null],
    [columns.measuredWeight, ({line}) => line.measuredQuantity ?? null],
    [columns.length, ({line}) => line.dimensions?.length ?? null],
    [columns.width, ({line}) => line.dimensions?.width ?? null],
  ]);
}

async function* generateLineBatches(read: Reader, range: ReportQuery) {
  for await (const batch of generateOrderBatches(read, range)) {
    yield batch.flatMap(item =>
      item.order.lines.map(line => ({...item, line})),
    );
  }
}
