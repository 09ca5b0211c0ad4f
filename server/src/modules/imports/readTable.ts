import {LIMITS} from '@kilau/domain';
import {ApiError} from '../../errors';
import {
  findBestHeader,
  HEADER_SEARCH_ROW_COUNT,
  listHeaderCandidates,
  type ColumnTitles,
  type Header,
} from './header';
import {
  MAX_EXPANDED_BYTES,
  openSpreadsheet,
  type Sheet,
} from './openSpreadsheet';
import {parseCsv, type CsvRow} from './parseCsv';

export type RequiredField = 'name' | 'price' | 'unit';

export interface ImportTable {
  /** `null` for a CSV file. */
  sheetName: string | null;
  header: Header;
  rows: CsvRow[];
}

/** Finds the table in an uploaded CSV or XLSX file, or rejects the file. */
export async function readTable(
  content: Buffer,
  columnTitles: ColumnTitles,
  requiredFields: RequiredField[],
): Promise<ImportTable> {
  const sheets = await readSheets(content, columnTitles);
  if (sheets.every(sheet => sheet.rows.length === 0)) {
    throw createEmptyFileError();
  }
  const header = findBestHeader(
    sheets.flatMap(sheet =>
      listHeaderCandidates(sheet.rows, columnTitles).map(candidate => ({
        ...candidate,
        sheet,
      })),
    ),
  );
  const missingField = requiredFields.find(
    field => !header?.columnIndexes.has(field),
  );
  if (!header || missingField) {
    const field = missingField ?? 'name';
    throw new ApiError(
      400,
      `import_${field}_column_missing`,
      `The header row needs a ${field} column, titled one of: ${columnTitles[field]?.join(', ')}.`,
    );
  }

  const rows = header.sheet.rows.filter(
    row => row.rowNumber > header.row.rowNumber,
  );
  if (rows.length === 0) {
    throw createEmptyFileError();
  }
  if (rows.length > LIMITS.importRowCount) {
    throw new ApiError(
      413,
      'import_too_many_rows',
      `The file has more than ${LIMITS.importRowCount} rows.`,
    );
  }
  return {sheetName: header.sheet.name, header, rows};
}

async function readSheets(
  content: Buffer,
  columnTitles: ColumnTitles,
): Promise<Sheet[]> {
  if (content.length === 0) {
    return [];
  }
  const result = await openSpreadsheet(content);
  switch (result.kind) {
    case 'workbook':
      return result.sheets;
    case 'text': {
      const maxRowCount = HEADER_SEARCH_ROW_COUNT + LIMITS.importRowCount + 1;
      const rows = parseCsv(result.text, columnTitles, maxRowCount);
      return [{name: null, rows}];
    }
    case 'oversized':
      throw new ApiError(
        413,
        'import_file_too_large',
        `The workbook expands beyond ${MAX_EXPANDED_BYTES} bytes.`,
      );
    case 'unreadable':
      throw new ApiError(
        400,
        'import_file_unreadable',
        'The file is not a CSV file or an unencrypted XLSX workbook.',
      );
  }
}

function createEmptyFileError(): ApiError {
  return new ApiError(400, 'import_file_empty', 'The file has no data rows.');
}
