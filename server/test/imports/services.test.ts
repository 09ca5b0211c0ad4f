import {afterAll, beforeEach, expect, it} from 'vitest';
import {
  buildTestApp,
  createOwner,
  createService,
  type TestOwner,
} from '../support';
import {buildWorkbook, uploadFile} from '../support/spreadsheets';

const app = await buildTestApp();
afterAll(() => app.close());

let owner: TestOwner;
beforeEach(async () => {
  owner = await createOwner(app);
});

const HEADER = 'Nama;Harga;Satuan;Estimasi;Minimal\n';

async function importFile(content: string | Uint8Array) {
  return (await uploadFile(owner, '/imports/services', content)).json();
}

async function listServices() {
  return (await owner.get('/services')).json().services;
}

it.each(['7000', 'Rp 7.000', 'Rp7,000', 'Rp. 7.000,-', '7.000,00'])(
  'reads the price %s as 7000',
  async price => {
    await importFile(`${HEADER}Cuci;${price};kg`);

    expect(await listServices()).toMatchObject([{name: 'Cuci', price: 7000}]);
  },
);

it.each([
  ['Kiloan', 'kg'],
  ['per Kg', 'kg'],
  ['/pcs', 'item'],
  ['Pasang', 'item'],
  ['m²', 'm2'],
])('reads the unit %s as %s', async (text, unit) => {
  await importFile(`${HEADER}Cuci;7000;${text}`);

  expect(await listServices()).toMatchObject([{unit}]);
});

it('reads days and hours from one estimate column', async () => {
  await importFile(`${HEADER}Cuci;7000;kg;3 hari\nEkspres;14000;kg;6 jam`);

  expect(await listServices()).toMatchObject([
    {estimatedDays: 3, turnaroundHours: null},
    {estimatedDays: 0, turnaroundHours: 6},
  ]);
});

it.each(['Estimasi (jam)', 'Durasi (Jam)', 'Lama/jam'])(
  'reads the column %s as hours, not days',
  async title => {
    await importFile(`Nama;Harga;Satuan;${title}\nEkspres;14000;kg;24`);

    expect(await listServices()).toMatchObject([{turnaroundHours: 24}]);
  },
);

it('accepts a price of 500', async () => {
  await importFile(`${HEADER}Plastik;500;pcs`);

  expect(await listServices()).toMatchObject([{price: 500}]);
});

it('refuses 125 in a file whose prices lost their thousands', async () => {
  const result = await importFile(`${HEADER}Karpet;125;pcs\nCuci;7;kg`);

  expect(result.errors).toMatchObject([
    {errorCode: 'price_too_low', value: '125'},
    {errorCode: 'price_too_low', value: '7'},
  ]);
});

it('reports a name that the file repeats with another price', async () => {
  const result = await importFile(
    `${HEADER}Cuci;7000;kg;3 hari\nCuci;14000;kg;6 jam`,
  );

  expect(result.errors).toEqual([
    {rowNumber: 3, errorCode: 'conflicting_price', value: 'Cuci'},
  ]);
});

it('skips a row that the file repeats with the same price', async () => {
  const result = await importFile(`${HEADER}Cuci;7000;kg\nCUCI;7.000;kg`);

  expect(result).toMatchObject({createdCount: 1, skippedCount: 1});
});

it('reads a minimum weight with a decimal comma', async () => {
  await importFile(`${HEADER}Cuci;7000;kg;;2,5 kg`);

  expect(await listServices()).toMatchObject([{minimumQuantity: 2.5}]);
});

it('ignores the floating-point noise of a calculated price', async () => {
  await importFile(
    buildWorkbook({
      Sheet1: [
        ['Name', 'Price', 'Unit'],
        ['Wash', 7700.000000000001, 'kg'],
      ],
    }),
  );

  expect(await listServices()).toMatchObject([{price: 7700}]);
});

it.each([
  ['price_missing', 'Cuci;;kg'],
  ['invalid_price', 'Cuci;17.5;kg'],
  ['invalid_price', 'Cuci;1e3;kg'],
  ['price_too_low', 'Cuci;7;kg'],
  ['price_too_high', 'Cuci;100.000.001;kg'],
  ['unit_missing', 'Cuci;7000;'],
  ['invalid_unit', 'Cuci;7000;liter'],
  ['invalid_turnaround', 'Cuci;7000;kg;2-3 hari'],
  ['invalid_minimum_weight', 'Cuci;7000;pcs;;3'],
])('reports %s for the row %s', async (errorCode, row) => {
  expect(await importFile(HEADER + row)).toMatchObject({
    createdCount: 0,
    errors: [{rowNumber: 2, errorCode}],
  });
});

it('keeps the price of a service that already exists', async () => {
  await createService(owner, {name: 'Cuci', unit: 'kg', price: 7000});

  await importFile(`${HEADER}CUCI;9000;kg`);

  expect(await listServices()).toMatchObject([{name: 'Cuci', price: 7000}]);
});

it.each([
  ['price', 'Nama;Satuan\nCuci;kg'],
  ['unit', 'Nama;Harga\nCuci;7000'],
])('names the missing %s column', async (field, content) => {
  expect(await importFile(content)).toMatchObject({
    statusCode: 400,
    code: `import_${field}_column_missing`,
  });
});
