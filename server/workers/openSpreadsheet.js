// A child process that opens one uploaded file and replies once; its parent is
// src/modules/imports/openSpreadsheet.ts. It is JavaScript so that Node runs
// the same file in development, in tests and in production.
import {unzipSync} from 'fflate';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import readWorkbook from 'read-excel-file/universal';

/** @import {OpenRequest, OpenResult, SheetRow} from '../src/modules/imports/openSpreadsheet' */

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
/** The encodings that Excel, Google Sheets and WPS Office save text in. */
const TEXT_ENCODINGS = [
  'ascii',
  'utf-8',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'cp1252',
];
/** Excel displays this many digits; the rest is floating-point noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

process.once('message', (/** @type {OpenRequest} */ request) => {
  void openFile(request)
    .catch(() => ({kind: 'unreadable'}))
    .then(result => process.send?.(result));
});

/**
 * @param {OpenRequest} request
 * @returns {Promise<OpenResult>}
 */
async function openFile(request) {
  const {content} = request;
  if (content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return openWorkbook(request);
  }
  const {encoding} = chardet.detect(content, {
    includeEncodings: TEXT_ENCODINGS,
    maxBytes: content.length,
  });
  return encoding
    ? {kind: 'text', text: iconv.decode(content, encoding)}
    : {kind: 'unreadable'};
}

/**
 * @param {OpenRequest} request
 * @returns {Promise<OpenResult>}
 */
async function openWorkbook({content, maxExpandedBytes, maxTextLength}) {
  if (getExpandedSize(content) > maxExpandedBytes) {
    return {kind: 'oversized'};
  }
  const sheets = (await readWorkbook(new Blob([content]))).map(
    ({sheet, data}) => ({name: sheet, rows: getFilledRows(data)}),
  );
  // Cells can share one stored string, so the archive does not bound the text.
  const textLength = sheets
    .flatMap(sheet => sheet.rows)
    .flatMap(row => row.cells)
    .reduce((length, cell) => length + cell.length + 1, 0);
  return textLength > maxTextLength
    ? {kind: 'oversized'}
    : {kind: 'workbook', sheets};
}

/**
 * Sums the sizes in the archive's directory without inflating anything. The
 * reader allocates exactly these sizes, so a false size cannot exceed them.
 * @param {Uint8Array} archive
 */
function getExpandedSize(archive) {
  let byteCount = 0;
  unzipSync(archive, {
    filter: entry => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

/**
 * @param {unknown[][]} rows
 * @returns {SheetRow[]}
 */
function getFilledRows(rows) {
  return rows.flatMap((values, index) =>
    values.some(value => value !== null)
      ? [{rowNumber: index + 1, cells: values.map(formatCell)}]
      : [],
  );
}

/** @param {unknown} value */
function formatCell(value) {
  if (typeof value === 'number') {
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  if (value instanceof Date) {
    return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  }
  return typeof value === 'string' || typeof value === 'boolean'
    ? String(value)
    : '';
}
