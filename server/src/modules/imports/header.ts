import {normalizeSearchText} from '@kilau/domain';
import type {SheetRow} from './openSpreadsheet';

/** The accepted titles of each field's column, the most specific first. */
export type ColumnTitles = Record<string, string[]>;

export interface Header {
  row: SheetRow;
  /** Keyed by field. */
  columnIndexes: Map<string, number>;
}

/** A title, an address and a date may come before the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_COLUMN_COUNT = 100;

/**
 * A remark in parentheses, or an alternative after a slash. A unit of hours is
 * no remark: without it, `Estimasi (jam)` would be read as days.
 */
const TITLE_SUFFIX_PATTERN = /[(/](?! ?(dalam |in )?(jam|hours?)\)?$).*/is;

/** Keeps the letters and digits of `text`, in lower case and without accents. */
export function toKeyword(text: string): string {
  return normalizeSearchText(text.normalize('NFKC')).replace(/[^a-z0-9]/g, '');
}

/** `No. HP`, `no_hp`, `No HP / WA` and `NO HP (wajib)` all give `nohp`. */
function normalizeTitle(title: string): string {
  return toKeyword(title.replace(TITLE_SUFFIX_PATTERN, ''));
}

/** Returns the first of the candidates that name the most fields. */
export function findBestHeader<Candidate extends Header>(
  candidates: Candidate[],
): Candidate | undefined {
  return candidates
    .filter(candidate => candidate.columnIndexes.size > 0)
    .toSorted(
      (a, b) =>
        b.columnIndexes.size - a.columnIndexes.size ||
        countFilledCells(b.row) - countFilledCells(a.row),
    )[0];
}

export function listHeaderCandidates(
  rows: SheetRow[],
  columnTitles: ColumnTitles,
): Header[] {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => ({
    row,
    columnIndexes: matchColumns(row, columnTitles),
  }));
}

function matchColumns(row: SheetRow, columnTitles: ColumnTitles) {
  const rowTitles = row.cells
    .slice(0, HEADER_SEARCH_COLUMN_COUNT)
    .map(normalizeTitle);
  const columnIndexes = new Map<string, number>();
  for (const [field, titles] of Object.entries(columnTitles)) {
    const columnIndex = titles
      .map(title => rowTitles.indexOf(normalizeTitle(title)))
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      columnIndexes.set(field, columnIndex);
    }
  }
  return columnIndexes;
}

function countFilledCells(row: SheetRow): number {
  return row.cells.filter(cell => cell !== '').length;
}
