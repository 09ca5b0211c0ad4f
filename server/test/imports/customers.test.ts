import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createEmployee,
  createOwner,
  queryAsMember,
  type TestOwner,
} from '../support';
import {buildWorkbook, uploadFile} from '../support/spreadsheets';

const app = await buildTestApp();
afterAll(() => app.close());

let owner: TestOwner;
beforeEach(async () => {
  owner = await createOwner(app);
});

const CLEAN_FILE = 'name,phone,address\nSari,081234567890,Jl. Kemang 18\n';
const SARI = {name: 'Sari', phone: '6281234567890', address: 'Jl. Kemang 18'};

async function importFile(content: string | Uint8Array, query = '') {
  return (
    await uploadFile(owner, `/imports/customers${query}`, content)
  ).json();
}

async function listCustomers() {
  const {rows} = await queryAsMember(
    owner,
    'SELECT name, phone, address FROM customers ORDER BY name',
  );
  return rows;
}

describe('a file as an owner saves it', () => {
  it.each([
    ['no peculiarity', CLEAN_FILE],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    [
      'UTF-16',
      Buffer.from(`\uFEFF${CLEAN_FILE.replaceAll(',', '\t')}`, 'utf16le'),
    ],
    [
      'Indonesian headers in another case and order',
      'ALAMAT,no. hp,Nama Pelanggan\nJl. Kemang 18,081234567890,Sari',
    ],
    [
      'alternatives in its headers',
      CLEAN_FILE.replace('name,phone', 'Nama / Name,No. Telepon / WA'),
    ],
    [
      "another person's name in a second column",
      'Nama,Nama Pelanggan,HP,Alamat\nBudi,Sari,081234567890,Jl. Kemang 18',
    ],
    ['semicolons', 'Nama;No HP;Alamat\r\nSari;081234567890;Jl. Kemang 18\r\n'],
    [
      'a title above the header',
      'Pelanggan\nKemang, Jakarta, 2026\nNama;No HP;Alamat\nSari;081234567890;Jl. Kemang 18',
    ],
    [
      'empty rows',
      '\nname,phone,address\n,,\nSari,081234567890,Jl. Kemang 18\n\n,,\n',
    ],
    [
      'numbered rows that were never filled',
      'No,Nama,HP,Alamat\n1,Sari,081234567890,Jl. Kemang 18\n2,,,',
    ],
    ['a repeated header', `${CLEAN_FILE}name,phone,address\n`],
    ['a divider row', `${CLEAN_FILE}=====\n`],
    ['a total row', `${CLEAN_FILE}Total,,1\n`],
    ['a phone without its leading zero', CLEAN_FILE.replace('0812', '812')],
    [
      'a phone in local format',
      CLEAN_FILE.replace('081234567890', '0812-3456-7890'),
    ],
    ['a phone protected by an apostrophe', CLEAN_FILE.replace('0812', "'0812")],
    [
      'a phone in a numeric XLSX cell',
      buildWorkbook({
        Sheet1: [
          ['Nama', 'No HP', 'Alamat'],
          ['Sari', 81234567890, 'Jl. Kemang 18'],
        ],
      }),
    ],
    [
      'the customers on a later sheet',
      buildWorkbook({
        Harga: [
          ['Nama', 'Harga'],
          ['Cuci', 7000],
        ],
        Pelanggan: [
          ['Nama', 'No HP', 'Alamat'],
          ['Sari', '081234567890', 'Jl. Kemang 18'],
        ],
      }),
    ],
  ])('imports the same customer with %s', async (_name, content) => {
    const result = await importFile(content);

    expect(result).toMatchObject({createdCount: 1, errors: []});
    expect(await listCustomers()).toEqual([SARI]);
  });

  it('reads the Windows-1252 text that Excel saves by default', async () => {
    const result = await importFile(
      Buffer.from('Nama\nCaf\xe9 Ma\x92ruf', 'latin1'),
    );

    expect(result.previewRows).toMatchObject([{name: 'Café Ma’ruf'}]);
  });

  it('names the columns that it does not use', async () => {
    const result = await importFile('Nama,Kontak darurat\nSari,081234567890');

    expect(result.ignoredColumns).toEqual(['Kontak darurat']);
  });
});

describe('an invalid row', () => {
  it.each([
    ['phone_scientific_notation', 'Budi,6.28123E+12,'],
    ['invalid_phone', 'Budi,12345,'],
    ['name_missing', ',081298765432,'],
    ['name_too_long', `${'a'.repeat(101)},,`],
    ['address_too_long', `Budi,,${'a'.repeat(301)}`],
    ['extra_cells', 'Budi,,Jl. Benda 27, Kost Melati'],
    ['unbalanced_quote', '"Budi,,Jl. Benda 27'],
    ['invalid_characters', 'Bu\uFFFDi,,'],
  ])(
    'is reported as %s while the other rows are imported',
    async (errorCode, row) => {
      const result = await importFile(CLEAN_FILE + row);

      expect(result).toMatchObject({
        createdCount: 1,
        errors: [{rowNumber: 3, errorCode}],
      });
    },
  );

  it('has the number that a spreadsheet shows for it', async () => {
    const result = await importFile(
      'Pelanggan\n\nNama,HP,Alamat\nSari,,"Blok A\nNo 1"\n\nBudi,12,',
    );

    expect(result.errors).toEqual([
      {rowNumber: 6, errorCode: 'invalid_phone', value: '12'},
    ]);
  });
});

describe('a dry run', () => {
  it('previews the rows', async () => {
    const result = await importFile(CLEAN_FILE, '?dryRun=true');

    expect(result).toMatchObject({
      createdCount: 1,
      previewRows: [{rowNumber: 2, isSkipped: false, ...SARI}],
    });
  });

  it('writes nothing', async () => {
    await importFile(CLEAN_FILE, '?dryRun=true');

    expect(await listCustomers()).toEqual([]);
  });
});

describe('duplicates', () => {
  it('creates nothing when a file is imported twice', async () => {
    const content = `${CLEAN_FILE}Budi,,Jl. Benda 27`;
    await importFile(content);

    expect(await importFile(content)).toMatchObject({
      createdCount: 0,
      skippedCount: 2,
    });
  });

  it('creates a customer once when two imports run at the same time', async () => {
    await Promise.all([importFile(CLEAN_FILE), importFile(CLEAN_FILE)]);

    expect(await listCustomers()).toEqual([SARI]);
  });

  it('skips a phone number that is saved under another name', async () => {
    await importFile(CLEAN_FILE);

    expect(
      await importFile('name,phone\nBu Sari,+62 812 3456 7890'),
    ).toMatchObject({createdCount: 0, skippedCount: 1});
  });

  it('skips a row that the file repeats', async () => {
    const result = await importFile(`${CLEAN_FILE}SARI,0812-3456-7890,`);

    expect(result).toMatchObject({createdCount: 1, skippedCount: 1});
  });

  it('keeps namesakes who live at different addresses', async () => {
    const result = await importFile('name,address\nBudi,Blok A\nBudi,Blok B');

    expect(result.createdCount).toBe(2);
  });
});

it('refuses an employee', async () => {
  const employee = await createEmployee(owner);

  const response = await uploadFile(employee, '/imports/customers', CLEAN_FILE);

  expect(response.statusCode).toBe(403);
});
