import {Readable} from 'node:stream';
import type {Language} from '@kilau/domain';
import Papa from 'papaparse';
import {escapeFormula} from './csvFormula';
import type {Cell, Table} from './table';

/** What Excel expects under each language's regional settings. */
const DIALECTS = {
  en: {delimiter: ',', decimalSeparator: '.'},
  id: {delimiter: ';', decimalSeparator: ','},
};
const LINE_END = '\r\n';

export function writeCsv(table: Table, language: Language): Readable {
  return Readable.from(generateCsv(table, language), {objectMode: false});
}

async function* generateCsv(table: Table, language: Language) {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  const titles = table.columns.map(column => column.title);
  yield Papa.BYTE_ORDER_MARK + formatRows([titles], language);
  for await (const rows of table.pages) {
    if (rows.length > 0) {
      yield formatRows(rows, language);
    }
  }
}

function formatRows(rows: Cell[][], language: Language): string {
  const {delimiter, decimalSeparator} = DIALECTS[language];
  const fields = rows.map(row =>
    row.map(cell => formatCell(cell, decimalSeparator)),
  );
  return Papa.unparse(fields, {delimiter, newline: LINE_END}) + LINE_END;
}

function formatCell(cell: Cell, decimalSeparator: string): string {
  if (typeof cell === 'string') {
    return escapeFormula(cell);
  }
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  return cell?.date ?? '';
}
