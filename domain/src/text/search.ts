/** Removes the differences of case, accents and spacing that a search ignores. */
export function normalizeSearchText(text: string): string {
  // Normalization is slow on a phone, where every customer's name passes here.
  const plainText = /^[ -~]*$/.test(text)
    ? text
    : text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return plainText.toLowerCase().replace(/\s+/g, ' ').trim();
}
