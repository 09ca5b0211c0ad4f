const ASCII_EQUIVALENTS: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212\u00b7\u2022]/g, '-'],
  [/[\u2018\u2019]/g, "'"],
  [/[\u201c\u201d]/g, '"'],
  [/\u00d7/g, 'x'],
  [/\u2044/g, '/'],
  [/\t/g, ' '],
];

/**
 * Reduces `text` to printable ASCII and line feeds. Low-cost printers agree on
 * nothing beyond ASCII, and a control character would start a printer command.
 */
export function toPrintableText(text: string): string {
  // NFKD turns é into e and an accent, m² into m2, and a no-break space into a space.
  return ASCII_EQUIVALENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKD'),
  )
    .replace(/[^\x20-\x7e\n]/g, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}
