// Numbers copied from a contact or a chat carry invisible direction marks and
// typographic hyphens.
const IGNORED_CHARACTERS =
  /[\s().\-\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069]/g;

export function isNormalizedPhoneNumber(digits: string): boolean {
  return digits.startsWith('62')
    ? /^62[1-9]\d{7,11}$/.test(digits)
    : /^[1-9]\d{7,14}$/.test(digits);
}

function toInternationalDigits(compactText: string): string | null {
  if (/^(\+|00)?62/.test(compactText)) {
    return compactText.replace(/^(\+|00)?620?/, '62');
  }
  if (/^(\+|00)/.test(compactText)) {
    return compactText.replace(/^(\+|00)/, '');
  }
  // A leading 8 is a mobile number whose 0 a spreadsheet has dropped.
  if (/^[08]/.test(compactText)) {
    return compactText.replace(/^0?/, '62');
  }
  return null;
}

/** Returns international digits without `+`. A foreign number needs its `+`. */
export function normalizePhoneNumber(text: string): string | null {
  const digits = toInternationalDigits(text.replace(IGNORED_CHARACTERS, ''));
  return digits !== null && isNormalizedPhoneNumber(digits) ? digits : null;
}

/** The inverse of `normalizePhoneNumber`: `0812-3456-7890` or `+6591234567`. */
export function formatPhoneNumber(digits: string): string {
  if (!digits.startsWith('62')) {
    return `+${digits}`;
  }
  return `0${digits.slice(2)}`.replace(/^(08\d{2})(\d{4})(\d+)$/, '$1-$2-$3');
}
