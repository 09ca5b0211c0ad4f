import {afterAll, expect, it} from 'vitest';
import {buildTestApp, createOwner} from '../support';
import {
  buildRawWorkbook,
  buildWorkbook,
  uploadFile,
} from '../support/spreadsheets';

const app = await buildTestApp();
const owner = await createOwner(app);
afterAll(() => app.close());

async function previewFile(content: string | Uint8Array) {
  return (
    await uploadFile(owner, '/imports/customers?dryRun=true', content)
  ).json();
}

function buildNameList(rowCount: number): string {
  const names = Array.from({length: rowCount}, (_, index) => `Name ${index}`);
  return ['Nama', ...names].join('\n');
}

it('accepts 20,000 rows', async () => {
  expect(await previewFile(buildNameList(20_000))).toMatchObject({
    createdCount: 20_000,
  });
});

it('refuses 20,001 rows', async () => {
  expect(await previewFile(buildNameList(20_001))).toMatchObject({
    statusCode: 413,
    code: 'import_too_many_rows',
  });
});

it('refuses a file over 5 MB', async () => {
  expect(await previewFile('a'.repeat(5_000_001))).toMatchObject({
    statusCode: 413,
    code: 'import_file_too_large',
  });
});

it('refuses a small workbook that expands beyond 50 MB', async () => {
  const workbook = buildRawWorkbook({Sheet1: ' '.repeat(50_000_001)});

  expect(await previewFile(workbook)).toMatchObject({
    statusCode: 413,
    code: 'import_file_too_large',
  });
});

it('refuses a tiny workbook whose cells span a whole sheet', async () => {
  const workbook = buildRawWorkbook({
    Sheet1: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
  });

  expect(await previewFile(workbook)).toMatchObject({
    statusCode: 413,
    code: 'import_file_too_large',
  });
});

it.each([
  ['a truncated workbook', buildWorkbook({Sheet1: [['Nama']]}).slice(0, 200)],
  [
    'a legacy XLS file',
    Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
  ],
])('refuses %s as unreadable', async (_name, content) => {
  expect(await previewFile(content)).toMatchObject({
    statusCode: 400,
    code: 'import_file_unreadable',
  });
});

it.each([
  ['no bytes', ''],
  ['only a header', 'Nama,No HP\n'],
])('refuses a file with %s as empty', async (_name, content) => {
  expect(await previewFile(content)).toMatchObject({
    statusCode: 400,
    code: 'import_file_empty',
  });
});

it('names the missing name column of a file without a header', async () => {
  expect(await previewFile('Sari,081234567890')).toMatchObject({
    statusCode: 400,
    code: 'import_name_column_missing',
  });
});

it('refuses a request that is not multipart', async () => {
  const response = await owner.post('/imports/customers', {});

  expect(response.json()).toMatchObject({
    statusCode: 400,
    code: 'invalid_request',
  });
});
