import {
  normalizePhoneNumber,
  validateAddress,
  validateNote,
  type Customer,
  type CustomerFields,
} from '@kilau/domain';
import type {ColumnTitles} from './header';
import {parseName, parseYesNo} from './parseCells';
import type {CellReader} from './parseRows';
import {RowError} from './rowError';

export type ImportedCustomer = CustomerFields & Pick<Customer, 'archived'>;

const PHONE_WORDS = [
  'HP',
  'WA',
  'WhatsApp',
  'Handphone',
  'Ponsel',
  'Telepon',
  'Telpon',
  'Telp',
  'Tlp',
];

export const CUSTOMER_COLUMN_TITLES: ColumnTitles = {
  name: [
    'Nama pelanggan',
    'Nama lengkap',
    'Nama konsumen',
    'Nama customer',
    'Customer name',
    'Full name',
    'Nama',
    'Name',
    'Pelanggan',
    'Konsumen',
    'Customer',
  ],
  phone: [
    ...PHONE_WORDS.flatMap(word => [
      `No ${word}`,
      `Nomor ${word}`,
      `Nomer ${word}`,
      word,
    ]),
    'Phone',
    'Phone number',
    'Phone no',
    'Mobile',
    'Mobile number',
    'Mobile phone',
    'WhatsApp number',
    'Telephone',
    'Tel',
    'Kontak',
    'No kontak',
    'Nomor kontak',
  ],
  address: [
    'Alamat',
    'Address',
    'Alamat lengkap',
    'Alamat pelanggan',
    'Alamat rumah',
  ],
  note: ['Catatan', 'Note', 'Notes', 'Keterangan', 'Ket'],
  archived: ['Diarsipkan', 'Archived'],
};

export function parseCustomer(readCell: CellReader): ImportedCustomer {
  const name = parseName(readCell('name'));
  const phone = parsePhone(readCell('phone'));
  const address = readCell('address');
  if (validateAddress(address)) {
    throw new RowError('address_too_long', address);
  }
  const note = readCell('note');
  if (validateNote(note)) {
    throw new RowError('note_too_long', note);
  }
  const archived = parseYesNo(readCell('archived')) ?? false;
  return {name, phone, address, note, archived};
}

function parsePhone(text: string): string | null {
  if (text === '' || text === '0') {
    return null;
  }
  // The spreadsheet saved the number as it displayed it, without its last digits.
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(text)) {
    throw new RowError('phone_scientific_notation', text);
  }
  // People keep the leading zero with '0812… or ="0812…", and a column that is
  // formatted as a number adds decimals or thousands separators.
  const phone = normalizePhoneNumber(
    text
      .replace(/^['‘’`]|^="|"$/g, '')
      .replace(/^(\d{9,})[.,]0{1,2}$/, '$1')
      .replace(/,(?=\d{3}(,|$))/g, ''),
  );
  if (phone === null) {
    throw new RowError('invalid_phone', text);
  }
  return phone;
}
