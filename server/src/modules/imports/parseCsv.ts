import Papa from 'papaparse';
import {unescapeFormula} from '../exports/csvFormula';
import {
  findBestHeader,
  HEADER_SEARCH_ROW_COUNT,
  listHeaderCandidates,
  type ColumnTitles,
} from './header';
import type {SheetRow} from './openSpreadsheet';

export interface CsvRow extends SheetRow {
  hasUnbalancedQuote?: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];

/** Returns at most `maxRowCount` rows, without the empty ones. */
export function parseCsv(
  fileText: string,
  columnTitles: ColumnTitles,
  maxRowCount: number,
): CsvRow[] {
  const text = fileText.replace(/\r\n?/g, '\n').trimEnd();
  // Papa Parse guesses from the first rows, where a title misleads it. The
  // right delimiter is the one that reveals a header.
  const candidates = DELIMITERS.flatMap(delimiter =>
    listHeaderCandidates(
      parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT),
      columnTitles,
    ).map(header => ({...header, delimiter})),
  );
  const delimiter = findBestHeader(candidates)?.delimiter ?? ',';
  return parseRows(text, delimiter, maxRowCount);
}

function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({data, errors}, parser) => {
      rowNumber += 1;
      const cells = data.map(cell => unescapeFormula(cell.trim()));
      if (cells.some(cell => cell !== '')) {
        rows.push({rowNumber, cells, hasUnbalancedQuote: errors.length > 0});
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}
