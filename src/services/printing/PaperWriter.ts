import './structuredClonePolyfill';

import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import type {PaperRow} from './PaperDocument';
import {toPrintableText} from './toPrintableText';

export const PAPER_WIDTHS = ['58', '80'] as const;
/** In millimetres. */
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

const COLUMN_COUNTS: Record<PaperWidth, number> = {58: 32, 80: 48};
/** Moves the last line past the tear bar of a printer that has no cutter. */
const FEED_LINE_COUNT = 3;

interface TextStyle {
  isBold?: boolean;
  width?: number;
  height?: number;
}

/** Writes ESC/POS. All text passes through `toPrintableText` here, and nowhere else. */
export class PaperWriter {
  private readonly columnCount: number;
  private readonly encoder: ReceiptPrinterEncoder;

  constructor(paperWidth: PaperWidth) {
    this.columnCount = COLUMN_COUNTS[paperWidth];
    this.encoder = new ReceiptPrinterEncoder({
      language: 'esc-pos',
      columns: this.columnCount,
      newline: '\n',
    }).initialize();
  }

  writeCentered(text: string | undefined, style: TextStyle = {}): void {
    const printableText = toPrintableText(text ?? '');
    if (printableText) {
      this.encoder.align('center');
      this.writeStyled(style, () => this.encoder.line(printableText));
      this.encoder.align('left');
    }
  }

  writeMark(mark: string | undefined): void {
    this.writeCentered(mark && `*** ${mark} ***`, {isBold: true, height: 2});
  }

  writeSection(rows: PaperRow[]): void {
    if (rows.length > 0) {
      this.writeRule();
      rows.forEach(row => this.writeRow(row));
    }
  }

  writeRule(): void {
    this.encoder.line('-'.repeat(this.columnCount));
  }

  writeQrCode(content: string): void {
    // A scanner needs a blank margin above the code.
    this.encoder
      .newline()
      .align('center')
      .qrcode(toPrintableText(content), {model: 2, size: 5, errorlevel: 'm'})
      .align('left');
  }

  cutPaper(): void {
    this.encoder.newline(FEED_LINE_COUNT).cut('partial');
  }

  getBytes(): Uint8Array {
    return this.encoder.encode();
  }

  private writeRow(row: PaperRow): void {
    const label = toPrintableText(row.label);
    const value = toPrintableText(row.value);
    const details = (row.details ?? []).map(toPrintableText).filter(Boolean);

    if (row.kind === 'field') {
      this.writeColumns(label, [value, ...details].join('\n'), 'left');
    } else if (row.kind === 'item') {
      this.writeStyled({isBold: true}, () => this.encoder.line(label));
      details.slice(0, -1).forEach(detail => this.encoder.line(detail));
      this.writeColumns(details[details.length - 1] ?? '', value, 'right');
    } else {
      const style = {
        isBold: row.kind !== 'amount',
        height: row.kind === 'total' ? 2 : 1,
      };
      this.writeStyled(style, () => this.writeColumns(label, value, 'right'));
      details.forEach(detail => this.encoder.line(detail));
    }
  }

  /** The text on `fixedSide` stays on one line if it can, and the other wraps. */
  private writeColumns(
    left: string,
    right: string,
    fixedSide: 'left' | 'right',
  ): void {
    const availableWidth = this.columnCount - 1;
    const fixedText = fixedSide === 'left' ? left : right;
    const fixedWidth = Math.min(
      Math.max(fixedText.length, 1),
      Math.floor((availableWidth * 2) / 3),
    );
    const leftWidth =
      fixedSide === 'left' ? fixedWidth : availableWidth - fixedWidth;
    this.encoder.table(
      [
        {width: leftWidth, marginRight: 1},
        {width: availableWidth - leftWidth, align: 'right'},
      ],
      [[left, right]],
    );
  }

  private writeStyled(
    {isBold = false, width = 1, height = 1}: TextStyle,
    write: () => void,
  ): void {
    this.encoder.bold(isBold).size(width, height);
    write();
    this.encoder.bold(false).size(1, 1);
  }
}
