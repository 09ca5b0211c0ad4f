// A spreadsheet evaluates a CSV field that starts with one of these characters.
// Leading apostrophes are escaped too, which makes the escape reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
