import {
  buildBusiness,
  buildCustomer,
  buildLine,
  buildOrder,
} from '@kilau/domain/testing';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  decodeEscPos,
  type PrintedItem,
} from '../../../dev/adapters/decodeEscPos';
import {buildReceiptSource} from '../../../dev/receiptSource';
import {buildBagTag} from '../../../src/services/receipt/buildBagTag';
import {buildReceipt} from '../../../src/services/receipt/buildReceipt';
import type {ReceiptSource} from '../../../src/services/receipt/ReceiptSource';
import {
  encodeBagTags,
  encodeDocument,
} from '../../../src/services/printing/encode';

const TRACKING_TOKEN = '0123456789abcdef0123456789abcdef';
const TRACKING_LINK = `https://kilau.test/t/${TRACKING_TOKEN}`;

const getTextItems = (items: PrintedItem[]) =>
  items.filter(item => item.type === 'text');
const getWidestLine = (items: PrintedItem[]) =>
  Math.max(...getTextItems(items).map(line => line.columnCount));
/** The printed lines, with their padding collapsed. */
const getLines = (items: PrintedItem[]) =>
  getTextItems(items)
    .map(line => line.text.trim().replace(/ +/g, ' '))
    .filter(line => /[^-]/.test(line));
const getCommandTypes = (items: PrintedItem[]) =>
  items.map(item => item.type).filter(type => type !== 'text');

describe.each([
  ['58', 32],
  ['80', 48],
] as const)('on %s mm paper', (paperWidth, columnCount) => {
  const printReceipt = (source: ReceiptSource) =>
    decodeEscPos(encodeDocument(buildReceipt(source), paperWidth));
  const printTags = (source: ReceiptSource, copyCount = 1) =>
    decodeEscPos(encodeBagTags(buildBagTag(source), copyCount, paperWidth));

  describe('a receipt', () => {
    it('prints the shop, the order, its lines and its totals', () => {
      expect(getLines(printReceipt(buildReceiptSource(buildOrder())))).toEqual(
        expect.arrayContaining([
          'Fresh Wash',
          'Order BR1-20260915-0001',
          'Customer Sari Wulandari',
          'Received 15 Sep 2026, 10:00',
          'Due Thu, 17 Sep 2026',
          'Wash per kg',
          '5 kg x Rp10,000 Rp50,000',
          'Total Rp50,000',
          'Balance Rp50,000',
        ]),
      );
    });

    it('ends an amount at the last column', () => {
      const items = printReceipt(buildReceiptSource(buildOrder()));

      expect(getTextItems(items).map(line => line.text)).toContain(
        'Total'.padEnd(columnCount - 8) + 'Rp50,000',
      );
    });

    it('has the tracking link as its QR code', () => {
      const source = buildReceiptSource(
        buildOrder({trackingToken: TRACKING_TOKEN}),
      );

      expect(printReceipt(source)).toContainEqual(
        expect.objectContaining({type: 'qrCode', content: TRACKING_LINK}),
      );
    });

    describe('with a 40-character service name and the largest total', () => {
      const line = buildLine({
        serviceName: 'Cuci setrika express kilat premium wangi',
        quantity: 10,
        unitPrice: 100_000_000,
      });
      const source = buildReceiptSource(buildOrder({lines: [line]}));

      it('is not wider than the paper', () => {
        expect(getWidestLine(printReceipt(source))).toBe(columnCount);
      });

      it('keeps the amount intact on the line, the subtotal, the total and the balance', () => {
        expect(
          getLines(printReceipt(source)).filter(text =>
            text.endsWith(' Rp1,000,000,000'),
          ),
        ).toHaveLength(4);
      });
    });

    it.each([
      ['a no-break space', 'Rp\u00a017.500', 'Note Rp 17.500'],
      ['a minus sign', '\u2212Rp300', 'Note -Rp300'],
      ['an emoji', 'Sari 🌸 Dewi', 'Note Sari Dewi'],
      ['an accent', 'Café', 'Note Cafe'],
      ['a superscript', '2 m²', 'Note 2 m2'],
    ])('prints readable text and no ? for %s', (_case, note, expectedLine) => {
      expect(
        getLines(printReceipt(buildReceiptSource(buildOrder({note})))),
      ).toContain(expectedLine);
    });

    it('does not let a name open the cash drawer or cut the paper', () => {
      const customer = buildCustomer({name: 'Sari\x1bp\x00\x19\x19\x1dV\x00'});

      const items = printReceipt(buildReceiptSource(buildOrder(), {customer}));

      expect(getCommandTypes(items)).toEqual(['qrCode', 'cut']);
    });
  });

  describe('a bag tag', () => {
    const source = buildReceiptSource(
      buildOrder(
        {trackingToken: TRACKING_TOKEN, note: 'No bleach'},
        {pieceCount: 12},
      ),
    );

    it('prints the number, customer, services, due date, piece count and note, and no price', () => {
      expect(getLines(printTags(source))).toEqual([
        '0001',
        'Sari Wulandari',
        'BR1-20260915-0001',
        'Wash per kg 5 kg',
        'Due Thu, 17 Sep 2026',
        'Pieces 12',
        'Note No bleach',
      ]);
    });

    it('prints the number at four times the size', () => {
      const spans = getTextItems(printTags(source)).flatMap(line => line.spans);

      expect(spans).toContainEqual(
        expect.objectContaining({text: '0001', width: 4, height: 4}),
      );
    });

    it('has the tracking link as its QR code', () => {
      expect(printTags(source)).toContainEqual(
        expect.objectContaining({type: 'qrCode', content: TRACKING_LINK}),
      );
    });

    it('numbers its copies', () => {
      expect(
        getLines(printTags(source, 3)).filter(line => line.includes('/')),
      ).toEqual(['1/3', '2/3', '3/3']);
    });
  });

  it('keeps any text within the paper and free of commands', () => {
    const anyText = fc.oneof(
      fc.string({unit: 'binary-ascii', maxLength: 200, size: 'max'}),
      fc.string({unit: 'binary'}),
    );

    fc.assert(
      fc.property(anyText, text => {
        const order = buildOrder(
          {},
          {
            note: text,
            fragrance: text,
            lines: [buildLine({serviceName: text})],
          },
        );
        const source = buildReceiptSource(order, {
          business: buildBusiness({
            name: text,
            receiptHeader: text,
            receiptFooter: text,
          }),
          customer: buildCustomer({name: text, address: text}),
        });

        const items = [...printReceipt(source), ...printTags(source)];

        expect(getWidestLine(items)).toBe(columnCount);
        expect(getCommandTypes(items)).toEqual([
          'qrCode',
          'cut',
          'qrCode',
          'cut',
        ]);
      }),
      {seed: 58, numRuns: 60},
    );
  });
});
