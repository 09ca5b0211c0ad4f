import {
  parseQuantity,
  parseRupiah,
  SERVICE_ICON_NAMES,
  validateEstimatedDays,
  validateQuantity,
  validateTurnaroundHours,
  validateUnitPrice,
  type Branch,
  type Service,
  type Unit,
} from '@kilau/domain';
import type {NewService} from '../services/schemas';
import {toKeyword, type ColumnTitles} from './header';
import {parseName, parseYesNo} from './parseCells';
import type {CellReader} from './parseRows';
import {RowError} from './rowError';

export type ImportedService = NewService &
  Pick<Service, 'branchPrices' | 'turnaroundHours'>;
export type PricedBranch = Pick<Branch, 'id' | 'branchCode'>;

const DURATION_WORDS = [
  'Estimasi',
  'Estimasi selesai',
  'Lama pengerjaan',
  'Waktu pengerjaan',
  'Lama',
  'Durasi',
  'Duration',
  'Turnaround',
];

const COLUMN_TITLES: ColumnTitles = {
  name: [
    'Nama layanan',
    'Service name',
    'Nama',
    'Name',
    'Layanan',
    'Service',
    'Jenis layanan',
    'Nama jasa',
    'Jasa',
    'Nama paket',
    'Paket',
    'Nama produk',
    'Produk',
  ],
  price: [
    'Harga',
    'Price',
    'Harga satuan',
    'Harga per satuan',
    'Unit price',
    'Harga jual',
    'Harga Rp',
    'Tarif',
    'Biaya',
  ],
  unit: ['Satuan', 'Unit', 'Pricing unit', 'Per'],
  days: [
    'Estimated days',
    ...DURATION_WORDS.flatMap(word => [`${word} hari`, `${word} days`, word]),
    'Hari',
    'Days',
    'Est days',
  ],
  hours: [
    'Jam ekspres',
    'Express hours',
    ...DURATION_WORDS.flatMap(word => [`${word} jam`, `${word} hours`]),
    'Jam',
    'Hours',
  ],
  minimumWeight: [
    'Berat minimum',
    'Minimum weight',
    'Berat minimal',
    'Minimum quantity',
    'Minimum',
    'Minimal',
    'Min',
  ],
  active: ['Aktif', 'Active'],
  icon: ['Ikon', 'Icon'],
};

const UNIT_PATTERNS: [Unit, RegExp][] = [
  ['kg', /^(kg|kilo|kiloan|kilogram)$/],
  [
    'item',
    /^(item|pcs?|piece|satuan|buah|bh|potong|ptg|helai|lembar|lbr|pasang|psg|pair|set|stel|setel|unit|biji)$/,
  ],
  ['m2', /^(m2|sqm|meter2|meterpersegi|squaremet(re|er))$/],
];

const DEFAULT_ESTIMATED_DAYS = 2;

/** A branch's own price is in a column such as `Harga BR2`. */
export function getServiceColumnTitles(branches: PricedBranch[]): ColumnTitles {
  const branchTitles = branches.map(({id, branchCode}) => [
    id,
    [`Harga ${branchCode}`, `Price ${branchCode}`],
  ]);
  return {...COLUMN_TITLES, ...Object.fromEntries(branchTitles)};
}

export function parseService(
  readCell: CellReader,
  branches: PricedBranch[],
): ImportedService {
  const name = parseName(readCell('name'));
  const price = parsePrice(readCell('price'));
  const unit = parseUnit(readCell('unit'));
  return {
    name,
    price,
    unit,
    branchPrices: branches
      .filter(branch => readCell(branch.id) !== '')
      .map(({id}) => ({branchId: id, price: parsePrice(readCell(id))})),
    ...parseTurnaround(readCell('days'), readCell('hours')),
    minimumQuantity: parseMinimumWeight(readCell('minimumWeight'), unit),
    active: parseYesNo(readCell('active')) ?? true,
    iconName: SERVICE_ICON_NAMES.find(
      iconName => iconName === readCell('icon'),
    ),
  };
}

function parsePrice(text: string): number {
  if (text === '') {
    throw new RowError('price_missing', text);
  }
  const price = parseRupiah(text);
  if (price === null) {
    throw new RowError('invalid_price', text);
  }
  if (validateUnitPrice(price)) {
    throw new RowError('price_too_high', text);
  }
  return price;
}

function parseUnit(text: string): Unit {
  const word = toKeyword(text.replace(/\(.*/, '')).replace(/^per/, '');
  const [unit] = UNIT_PATTERNS.find(([, pattern]) => pattern.test(word)) ?? [];
  if (!unit) {
    throw new RowError(text === '' ? 'unit_missing' : 'invalid_unit', text);
  }
  return unit;
}

/** A price list often has `2 hari` and `6 jam` in the same column. */
function parseTurnaround(daysText: string, hoursText: string) {
  const hoursSuffix = /\s*(jam|hours?)$/i;
  if (hoursSuffix.test(daysText)) {
    return parseTurnaround('0', daysText);
  }
  const estimatedDays =
    daysText === ''
      ? DEFAULT_ESTIMATED_DAYS
      : parseQuantity(daysText.replace(/\s*(hari|hr|days?)$/i, ''));
  if (estimatedDays === null || validateEstimatedDays(estimatedDays)) {
    throw new RowError('invalid_turnaround', daysText);
  }
  const turnaroundHours = parseQuantity(hoursText.replace(hoursSuffix, ''));
  if (hoursText !== '' && validateTurnaroundHours(turnaroundHours)) {
    throw new RowError('invalid_turnaround', hoursText);
  }
  return {estimatedDays, turnaroundHours};
}

function parseMinimumWeight(text: string, unit: Unit): number | null {
  const weight = parseQuantity(text.replace(/\s*kg$/i, ''));
  if (text === '' || weight === 0) {
    return null;
  }
  if (unit !== 'kg' || validateQuantity(weight, unit)) {
    throw new RowError('invalid_minimum_weight', text);
  }
  return weight;
}
