// The parts of a SpreadsheetML workbook (ECMA-376). The XLSX libraries that run
// on Node 20 either hold every row in memory or write a single sheet.
import {DAY_MILLISECONDS} from '@kilau/domain';
import type {Cell, TableColumn} from './table';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPES =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into `cellXfs` in STYLES. */
const STYLE = {text: 1, header: 2, integer: 3, date: 4, dateTime: 5};
const STYLES = `${DECLARATION}<styleSheet xmlns="${MAIN_NAMESPACE}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/><numFmt numFmtId="165" formatCode="yyyy-mm-dd hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="6">
<xf numFmtId="0"/>
<xf numFmtId="49" applyNumberFormat="1"/>
<xf numFmtId="0" fontId="1" applyFont="1"/>
<xf numFmtId="3" applyNumberFormat="1"/>
<xf numFmtId="164" applyNumberFormat="1"/>
<xf numFmtId="165" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Excel counts days from this date. */
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

export const SHEET_END = '</sheetData></worksheet>';

export function getSheetPath(sheetNumber: number): string {
  return `xl/worksheets/sheet${sheetNumber}.xml`;
}

/** Everything before a sheet's second row. The header row is frozen. */
export function renderSheetStart(columns: TableColumn[]): string {
  const widths = columns.map(
    ({width}, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const titles = columns.map(({title}, index) =>
    renderText(`${getColumnName(index)}1`, title, STYLE.header),
  );
  return `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols>
<sheetData><row r="1">${titles.join('')}</row>`;
}

export function renderRow(cells: Cell[], rowNumber: number): string {
  const content = cells.map((cell, index) =>
    renderCell(`${getColumnName(index)}${rowNumber}`, cell),
  );
  return `<row r="${rowNumber}">${content.join('')}</row>`;
}

/** Every part except the sheets, keyed by its path in the archive. */
export function renderWorkbookParts(
  sheetNames: string[],
): Record<string, string> {
  const sheetPaths = sheetNames.map((_, index) => getSheetPath(index + 1));
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const overrides = [
    ['xl/workbook.xml', 'sheet.main'],
    ['xl/styles.xml', 'styles'],
    ...sheetPaths.map(path => [path, 'worksheet']),
  ].map(
    ([path, type]) =>
      `<Override PartName="/${path}" ContentType="${CONTENT_TYPES}.${type}+xml"/>`,
  );
  return {
    '[Content_Types].xml': `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': renderRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${DECLARATION}<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_TYPES}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': renderRelationships([
      ...sheetPaths.map(path => ['worksheet', path.replace('xl/', '')]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': STYLES,
  };
}

function renderRelationships(relationships: string[][]): string {
  const elements = relationships.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function renderCell(reference: string, cell: Cell): string {
  if (cell === null || cell === '') {
    return '';
  }
  if (typeof cell === 'string') {
    return renderText(reference, cell, STYLE.text);
  }
  if (typeof cell === 'number') {
    const style = Number.isInteger(cell) ? STYLE.integer : 0;
    return renderNumber(reference, cell, style);
  }
  const [date, time] = cell.date.split(' ');
  const milliseconds = Date.parse(`${date}T${time ?? '00:00'}Z`) - EXCEL_EPOCH;
  const style = time ? STYLE.dateTime : STYLE.date;
  return renderNumber(reference, milliseconds / DAY_MILLISECONDS, style);
}

function renderNumber(reference: string, value: number, style: number): string {
  return `<c r="${reference}" s="${style}"><v>${value}</v></c>`;
}

/** An inline string is never evaluated, and needs no table of all strings. */
function renderText(reference: string, text: string, style: number): string {
  return `<c r="${reference}" s="${style}" t="inlineStr"><is><t>${escapeXml(text)}</t></is></c>`;
}

/** `A` for index 0, `AA` for index 26. */
function getColumnName(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26
    ? letter
    : getColumnName(Math.floor(index / 26) - 1) + letter;
}

// Markup, the characters that XML forbids, and text that resembles `_xHHHH_`,
// which is SpreadsheetML's escape for those characters.
const ESCAPED_PATTERN = /[&<>"]|[^\t\n -\uFFFD]|_(?=x[\dA-Fa-f]{4}_)/g;

function escapeXml(text: string): string {
  return text.replace(ESCAPED_PATTERN, character => {
    const code = character.charCodeAt(0);
    return '&<>"'.includes(character)
      ? `&#${code};`
      : `_x${code.toString(16).toUpperCase().padStart(4, '0')}_`;
  });
}
