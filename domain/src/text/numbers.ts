import type {Language} from '../types/enums';

const SEPARATORS = {
  en: {thousands: ',', decimal: '.'},
  id: {thousands: '.', decimal: ','},
};

// Zero cents are accepted only where they cannot be a mistyped thousands group:
// `7.000,00` and `7000.00` are clear, `100.00` is not.
const RUPIAH_PATTERNS = [
  /^(\d+)$/,
  /^(\d{4,})[.,]0{1,2}$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,0{1,2})?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.0{1,2})?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,]0{1,2})?$/,
];

/** Returns `null` when `text` is not a whole amount or is ambiguous. */
export function parseRupiah(text: string): number | null {
  const amountText = text
    .trim()
    .replace(/^(rp\.?|idr)\s*/i, '')
    .replace(/[.,]-$/, '');
  for (const pattern of RUPIAH_PATTERNS) {
    const groupedDigits = pattern.exec(amountText)?.[1];
    if (groupedDigits !== undefined) {
      const amount = Number(groupedDigits.replace(/\D/g, ''));
      return Number.isSafeInteger(amount) ? amount : null;
    }
  }
  return null;
}

/**
 * Accepts a comma or a point before at most two decimals. Three decimals give
 * `null`, because `1.000` is one in English and a thousand in Indonesian.
 */
export function parseQuantity(text: string): number | null {
  const decimalText = text.trim().replace(',', '.');
  return /^(\d{1,9}(\.\d{0,2})?|\.\d{1,2})$/.test(decimalText)
    ? Number(decimalText)
    : null;
}

export function getDecimalSeparator(language: Language): string {
  return SEPARATORS[language].decimal;
}

/** Formats a non-negative integer with the language's thousands separator. */
export function formatInteger(value: number, language: Language): string {
  return String(value).replace(
    /\B(?=(\d{3})+$)/g,
    SEPARATORS[language].thousands,
  );
}

export function formatRupiah(amount: number, language: Language): string {
  const sign = amount < 0 ? '−' : '';
  return `${sign}Rp${formatInteger(Math.abs(amount), language)}`;
}

/** Formats an adjustment: `+Rp500` or `−Rp300`. */
export function formatSignedRupiah(amount: number, language: Language): string {
  return `${amount > 0 ? '+' : ''}${formatRupiah(amount, language)}`;
}

/** Formats at most two decimals, without trailing zeros. */
export function formatQuantity(quantity: number, language: Language): string {
  return String(Number(quantity.toFixed(2))).replace(
    '.',
    getDecimalSeparator(language),
  );
}
