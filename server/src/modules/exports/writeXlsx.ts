import {PassThrough, Readable} from 'node:stream';
import {finished, pipeline} from 'node:stream/promises';
import {ZipFile} from 'yazl';
import type {Cell, Table} from './table';
import {
  getSheetPath,
  renderRow,
  renderSheetStart,
  renderWorkbookParts,
  SHEET_END,
} from './xlsxParts';

/** Excel's limit, including the header row. */
const MAX_SHEET_ROW_COUNT = 1_048_576;
/** The fastest level; sheets are repetitive enough to compress well with it. */
const COMPRESSION_LEVEL = 1;

/** Rows beyond `maxRowCount` continue on further sheets. */
export function writeXlsx(
  table: Table,
  title: string,
  maxRowCount = MAX_SHEET_ROW_COUNT,
): Readable {
  const archive = new ZipFile();
  const output = new PassThrough();
  Promise.all([
    addWorkbook(archive, table, title, maxRowCount),
    pipeline(archive.outputStream, output),
  ]).catch((error: Error) => output.destroy(error));
  return output;
}

async function addWorkbook(
  archive: ZipFile,
  table: Table,
  title: string,
  maxRowCount: number,
): Promise<void> {
  const pages = table.pages[Symbol.asyncIterator]();
  let unwrittenRows: Cell[][] = [];

  async function hasMoreRows(): Promise<boolean> {
    while (unwrittenRows.length === 0) {
      const page = await pages.next();
      if (page.done) {
        return false;
      }
      unwrittenRows = page.value;
    }
    return true;
  }

  async function* generateSheet() {
    yield renderSheetStart(table.columns);
    let rowCount = 1;
    while (rowCount < maxRowCount && (await hasMoreRows())) {
      const rows = unwrittenRows.splice(0, maxRowCount - rowCount);
      yield rows.map(row => renderRow(row, ++rowCount)).join('');
    }
    yield SHEET_END;
  }

  const sheetNames: string[] = [];
  do {
    const sheetNumber = sheetNames.length + 1;
    sheetNames.push(sheetNumber === 1 ? title : `${title} ${sheetNumber}`);
    const sheet = Readable.from(generateSheet(), {objectMode: false});
    archive.addReadStream(sheet, getSheetPath(sheetNumber), {
      compressionLevel: COMPRESSION_LEVEL,
    });
    await finished(sheet);
  } while (await hasMoreRows());

  for (const [path, xml] of Object.entries(renderWorkbookParts(sheetNames))) {
    archive.addBuffer(Buffer.from(xml), path);
  }
  archive.end();
}
