/** Input limits that the app's forms and the server share. */
export const LIMITS = {
  unitPrice: 100_000_000,
  orderTotal: 1_000_000_000,
  /** One payment, refund, expense or drawer amount. */
  amount: 1_000_000_000,
  orderLineCount: 100,
  weightKilograms: 100,
  itemCount: 999,
  dimensionMetres: 30,
  pieceCount: 9_999,
  estimatedDays: 365,
  turnaroundHours: 72,
  roundingMultipleMin: 100,
  roundingMultipleMax: 10_000,
  roundingMultipleStep: 100,
  nameLength: 100,
  addressLength: 300,
  noteLength: 500,
  templateLength: 1_000,
  /** A fragrance or a rack location. */
  labelLength: 40,
  fragranceCount: 30,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  splitPaymentOrderCount: 100,
  drawerEntryCount: 10_000,
  pushMutationCount: 200,
  pushBytes: 1_048_576,
  pullPageRecordCount: 500,
  reportRangeDays: 1_096,
  importBytes: 5_000_000,
  importRowCount: 20_000,
} as const;

/** A branch's first pull, and the phone's cache, cover this many days. */
export const CACHE_RETENTION_DAYS = 35;

/** A finished order counts as not collected after this many days. */
export const UNCOLLECTED_AFTER_DAYS = 3;
