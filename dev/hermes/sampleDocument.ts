import type {PaperDocument} from '../../src/services/printing/PaperDocument';

/** Uses each of the encoder's features that Kilau needs, and text beyond ASCII. */
export const SAMPLE_DOCUMENT: PaperDocument = {
  title: 'Café Laundry 🧺',
  headerLines: ['Kemang · 021-555-0100'],
  mark: 'COPY',
  sections: [
    [{kind: 'field', label: 'Customer', value: 'Sari Wulandari'}],
    [
      {
        kind: 'item',
        label: 'Carpet',
        value: 'Rp55,200',
        details: ['3.68 m² × Rp15,000'],
      },
    ],
    [{kind: 'total', label: 'Total', value: 'Rp55,200'}],
  ],
  qrCode: {
    content: 'https://kilau.test/t/0123456789abcdef0123456789abcdef',
    caption: 'Scan',
  },
};
