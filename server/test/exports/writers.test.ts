import {once} from 'node:events';
import {buffer, text} from 'node:stream/consumers';
import {strFromU8, unzipSync} from 'fflate';
import readWorkbook, {readSheet} from 'read-excel-file/node';
import {describe, expect, it} from 'vitest';
import {createTable, type Cell} from '../../src/modules/exports/table';
import {writeCsv} from '../../src/modules/exports/writeCsv';
import {writeXlsx} from '../../src/modules/exports/writeXlsx';

function createColumn(batches: Cell[][] | AsyncIterable<Cell[]>) {
  return createTable(batches, [['Value', cell => cell]]);
}

async function* generateFailingBatches() {
  yield [1];
  throw new Error('The connection was lost');
}

describe('XLSX', () => {
  async function writeAndRead(cell: Cell) {
    const rows = await readSheet(
      await buffer(writeXlsx(createColumn([[cell]]), 'Data')),
    );
    return rows[1]?.[0];
  }

  it.each([
    17_500,
    -300,
    2.5,
    '081234567890',
    '=1+1',
    'Cuci & <Setrika> "7"',
    'a\u0001b_x0041_ 😊',
  ])('keeps the value and type of %j', async cell => {
    expect(await writeAndRead(cell)).toBe(cell);
  });

  it('writes a date as a date', async () => {
    expect(await writeAndRead({date: '2026-09-15 06:00'})).toEqual(
      new Date('2026-09-15T06:00:00Z'),
    );
  });

  it('writes no formula for text that starts with an equals sign', async () => {
    const parts = unzipSync(
      await buffer(writeXlsx(createColumn([['=1+1']]), 'Data')),
    );

    expect(strFromU8(parts['xl/worksheets/sheet1.xml']!)).toContain(
      't="inlineStr"><is><t>=1+1</t>',
    );
  });

  it('continues on another sheet, with the header, at the row limit', async () => {
    const workbook = writeXlsx(createColumn([[1], [2, 3], [4]]), 'Data', 3);

    expect(await readWorkbook(await buffer(workbook))).toEqual([
      {sheet: 'Data', data: [['Value'], [1], [2]]},
      {sheet: 'Data 2', data: [['Value'], [3], [4]]},
    ]);
  });

  it('fails rather than end as a valid but incomplete file', async () => {
    const workbook = writeXlsx(createColumn(generateFailingBatches()), 'Data');

    await expect(buffer(workbook)).rejects.toThrow('The connection was lost');
  });
});

describe('CSV', () => {
  it('starts with a byte order mark', async () => {
    const [chunk] = await once(writeCsv(createColumn([]), 'en'), 'data');

    expect(String(chunk)).toBe('\uFEFFValue\r\n');
  });

  it('escapes a formula but not a negative amount', async () => {
    expect(await text(writeCsv(createColumn([['=1+1', -300]]), 'en'))).toBe(
      "Value\r\n'=1+1\r\n-300\r\n",
    );
  });

  it('uses semicolons and decimal commas in Indonesian', async () => {
    const table = createTable(
      [[2.5]],
      [
        ['Jumlah', weight => weight],
        ['Satuan', () => 'kg'],
      ],
    );

    expect(await text(writeCsv(table, 'id'))).toBe(
      'Jumlah;Satuan\r\n2,5;kg\r\n',
    );
  });

  it('fails rather than end as a valid but incomplete file', async () => {
    const file = writeCsv(createColumn(generateFailingBatches()), 'en');

    await expect(text(file)).rejects.toThrow('The connection was lost');
  });
});
