import type {CustomerFields, Service} from '@kilau/domain';

// prettier-ignore
export const SERVICES: Partial<Service>[] = [
  {name: 'Wash & iron', unit: 'kg', price: 8_000, estimatedDays: 2, minimumQuantity: 3, iconName: 'washing-machine'},
  {name: 'Wash per kg', unit: 'kg', price: 7_000, estimatedDays: 2, iconName: 'tshirt-crew-outline'},
  {name: 'Express', unit: 'kg', price: 14_000, estimatedDays: 0, turnaroundHours: 6, iconName: 'lightning-bolt-outline'},
  {name: 'Ironing', unit: 'kg', price: 5_000, estimatedDays: 1, iconName: 'iron-outline'},
  {name: 'Bed cover', unit: 'item', price: 25_000, estimatedDays: 2, iconName: 'bed-outline'},
  {name: 'Shoes', unit: 'item', price: 35_000, estimatedDays: 4, iconName: 'shoe-sneaker'},
  {name: 'Dry clean suit', unit: 'item', price: 45_000, estimatedDays: 3, iconName: 'hanger'},
  {name: 'Carpet', unit: 'm2', price: 15_000, estimatedDays: 5, iconName: 'rug'},
];

/** Indexes into `SERVICES`, each repeated by how often it is ordered. */
export const SERVICE_POPULARITY = [
  0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 2, 3, 3, 4, 4, 5, 6, 7,
];

export const FRAGRANCES = ['Sakura', 'Lavender', 'Ocean Fresh', 'Unscented'];

export const ORDER_NOTES = [
  'Wash the white shirts separately',
  'No fabric softener',
  'Coffee stain on the blue blouse',
  'Hang the shirts, do not fold',
  'Batik: wash by hand',
];

export const EXPENSES = [
  {category: 'supplies', amount: 85_000, note: 'Detergent, 5 litres'},
  {category: 'supplies', amount: 45_000, note: 'Plastic bags'},
  {category: 'utilities', amount: 102_500, note: 'Electricity token'},
  {category: 'utilities', amount: 44_000, note: 'Gas for the dryer'},
  {category: 'transport', amount: 25_000, note: 'Fuel for deliveries'},
  {category: 'maintenance', amount: 120_000, note: 'Dryer belt'},
] as const;

// prettier-ignore
const CUSTOMER_NAMES = [
  'Sari Wulandari', 'Satria Pratama', 'Salma Hanifah', 'Rudi Santoso', 'Dewi Lestiani', 'Agus Setiawan',
  'Nadia Putri', 'Fajar Nugroho', 'Maya Anggraini', 'Hendra Wijaya', 'Indah Permata', 'Yusuf Maulana',
  'Lina Marlina', 'Bayu Saputra', 'Rina Kartika', 'Dimas Aditya', 'Wulan Safitri', 'Eko Prasetyo',
  'Fitri Handayani', 'Gilang Ramadhan', 'Tiara Amelia', 'Joko Susilo', 'Kevin Tanuwijaya', 'Mega Puspita',
  'Nur Aisyah', 'Oki Firmansyah', 'Putu Ariani', 'Reza Fahlevi', 'Siti Rahma', 'Taufik Hakim',
  'Vina Oktaviani', 'Wahyu Hidayat', 'Yohana Simanjuntak', 'Zaki Mubarok', 'Anisa Rahmawati', 'Bambang Sutrisno',
  'Clara Natalia', 'Doni Kurniawan', 'Erna Susanti', 'Farhan Akbar', 'Grace Manurung', 'Hana Salsabila',
  'Irfan Syahputra', 'Kartini Ningsih', 'Lukman Arif', 'Made Wirawan', 'Novi Andriani', 'Pandu Wicaksono',
];

const STREETS = [
  'Jl. Kemang Raya',
  'Jl. Bangka IX No.',
  'Apartemen Cempaka, Tower B',
  'Jl. Benda Atas',
  'Jl. Tebet Barat Dalam',
  'Kost Melati, kamar',
  'Jl. Ampera Raya',
];

/** Every eleventh customer has no phone number. */
export const CUSTOMERS: CustomerFields[] = CUSTOMER_NAMES.map(
  (name, index) => ({
    name,
    phone: index % 11 === 3 ? null : `6281255500${142 + index * 7}`,
    address: `${STREETS[index % STREETS.length]} ${((index * 13 + 17) % 60) + 1}`,
    note: index === 2 ? 'Sensitive skin: unscented only' : '',
  }),
);
