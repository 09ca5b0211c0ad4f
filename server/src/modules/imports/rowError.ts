export const ROW_ERROR_CODES = [
  'unbalanced_quote',
  'extra_cells',
  'invalid_characters',
  'name_missing',
  'name_too_long',
  'address_too_long',
  'note_too_long',
  'invalid_phone',
  'phone_scientific_notation',
  'price_missing',
  'invalid_price',
  'price_too_low',
  'price_too_high',
  'conflicting_price',
  'unit_missing',
  'invalid_unit',
  'invalid_turnaround',
  'invalid_minimum_weight',
  'invalid_yes_no',
] as const;
export type RowErrorCode = (typeof ROW_ERROR_CODES)[number];

/** A problem that excludes one row. `value` is the text that caused it. */
export class RowError extends Error {
  constructor(
    readonly code: RowErrorCode,
    readonly value: string,
  ) {
    super(`Invalid row: ${code}`);
  }
}
