import {validateText} from '@kilau/domain';
import type {CsvRow} from './parseCsv';
import type {ImportTable} from './readTable';
import {RowError, type RowErrorCode} from './rowError';

/** Returns a field's text, or `''` when the cell or its column is absent. */
export type CellReader = (field: string) => string;

export interface ParsedRow<Fields> {
  rowNumber: number;
  fields: Fields;
}

export interface ParsedTable<Fields> {
  sheetName: string | null;
  ignoredColumns: string[];
  rows: ParsedRow<Fields>[];
  errors: {rowNumber: number; errorCode: RowErrorCode; value: string}[];
}

/** Text that is echoed to the client is cut to this length. */
const EXCERPT_LENGTH = 60;
const MAX_IGNORED_COLUMN_COUNT = 20;
/** What people, and spreadsheets, put in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|null)$/i;
/** These keep a placeholder, so that an export imports unchanged. */
const FREE_TEXT_FIELDS = ['name', 'address', 'note'];
/** A row that is only a drawn line, such as `=====`. */
const DIVIDER_PATTERN = /^[-=_*~`]{3,}$/;
/** The label of a footer row. */
const TOTAL_PATTERN = /^(grand total|total|jumlah):?$/i;

/** `parseFields` throws a `RowError` to exclude a row. */
export function parseRows<Fields>(
  table: ImportTable,
  parseFields: (readCell: CellReader) => Fields,
): ParsedTable<Fields> {
  const result: ParsedTable<Fields> = {
    sheetName: table.sheetName,
    ignoredColumns: getIgnoredColumns(table),
    rows: [],
    errors: [],
  };
  for (const row of table.rows.filter(row => isDataRow(table, row))) {
    const {rowNumber} = row;
    try {
      assertWellFormed(table, row);
      const fields = parseFields(field => readField(table, row, field));
      result.rows.push({rowNumber, fields});
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      const value = error.value.slice(0, EXCERPT_LENGTH);
      result.errors.push({rowNumber, errorCode: error.code, value});
    }
  }
  return result;
}

function getIgnoredColumns({header}: ImportTable): string[] {
  const usedIndexes = new Set(header.columnIndexes.values());
  return header.row.cells
    .filter((title, index) => title !== '' && !usedIndexes.has(index))
    .slice(0, MAX_IGNORED_COLUMN_COUNT)
    .map(title => title.slice(0, EXCERPT_LENGTH));
}

/** Excludes a repeated header, a footer, and a row that has only its number. */
function isDataRow({header, rows}: ImportTable, row: CsvRow): boolean {
  const indexes = [...header.columnIndexes.values()];
  const isBlank =
    indexes.every(index => !row.cells[index]) ||
    DIVIDER_PATTERN.test(row.cells.join(''));
  const isHeader = indexes.every(
    index => row.cells[index] === header.row.cells[index],
  );
  const isFooter =
    row === rows.at(-1) && TOTAL_PATTERN.test(row.cells.find(Boolean) ?? '');
  return row.hasUnbalancedQuote || !(isBlank || isHeader || isFooter);
}

function assertWellFormed({sheetName, header}: ImportTable, row: CsvRow): void {
  if (row.hasUnbalancedQuote) {
    throw new RowError('unbalanced_quote', row.cells.join(' '));
  }
  // An unquoted delimiter, as in `7,000`, shifts the rest of a CSV row.
  const extraCell = row.cells.slice(header.row.cells.length).find(Boolean);
  if (sheetName === null && extraCell) {
    throw new RowError('extra_cells', extraCell);
  }
}

function readField({header}: ImportTable, row: CsvRow, field: string): string {
  const columnIndex = header.columnIndexes.get(field);
  const text = columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
  if (validateText(text, Infinity) || text.includes('\uFFFD')) {
    throw new RowError('invalid_characters', text);
  }
  const isPlaceholder =
    !FREE_TEXT_FIELDS.includes(field) && PLACEHOLDER_PATTERN.test(text);
  return isPlaceholder ? '' : text.normalize('NFC');
}
