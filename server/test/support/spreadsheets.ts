import {strToU8, zipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import type {Cell} from '../../src/modules/exports/table';
import {
  getSheetPath,
  renderRow,
  renderWorkbookParts,
} from '../../src/modules/exports/xlsxParts';
import type {ApiClient} from './apiClient';

export function uploadFile(
  client: ApiClient,
  url: string,
  content: string | Uint8Array,
) {
  const payload = new FormData();
  payload.append('file', new Blob([content]), 'upload');
  return client.send({method: 'POST', url, payload});
}

/** `sheetData` is each sheet's `<row>` elements, keyed by the sheet's name. */
export function buildRawWorkbook(
  sheetData: Record<string, string>,
): Uint8Array {
  const parts = renderWorkbookParts(Object.keys(sheetData));
  Object.values(sheetData).forEach((rows, index) => {
    parts[getSheetPath(index + 1)] =
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([path, xml]) => [
    path,
    strToU8(xml),
  ]);
  return zipSync(Object.fromEntries(files), {level: 1});
}

export function buildWorkbook(sheets: Record<string, Cell[][]>): Uint8Array {
  const sheetData = Object.entries(sheets).map(([name, rows]) => [
    name,
    rows.map((row, index) => renderRow(row, index + 1)).join(''),
  ]);
  return buildRawWorkbook(Object.fromEntries(sheetData));
}

/** Downloads an XLSX export and returns its rows keyed by column title. */
export async function readExport(
  client: ApiClient,
  url: string,
): Promise<Record<string, unknown>[]> {
  const response = await client.get(url);
  const [titles = [], ...rows] = await readSheet(response.rawPayload);
  return rows.map(row =>
    Object.fromEntries(titles.map((title, index) => [title, row[index]])),
  );
}

/** The given columns of each row, in that sequence. */
export function pickColumns(
  rows: Record<string, unknown>[],
  ...titles: string[]
): unknown[][] {
  return rows.map(row => titles.map(title => row[title]));
}
