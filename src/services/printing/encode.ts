import type {BagTag, PaperDocument} from './PaperDocument';
import {PaperWriter, type PaperWidth} from './PaperWriter';

export function encodeDocument(
  document: PaperDocument,
  paperWidth: PaperWidth,
): Uint8Array {
  const writer = new PaperWriter(paperWidth);
  writer.writeCentered(document.title, {isBold: true, height: 2});
  document.headerLines.forEach(line => writer.writeCentered(line));
  writer.writeMark(document.mark);
  document.sections.forEach(rows => writer.writeSection(rows));
  writer.writeRule();
  if (document.qrCode) {
    writer.writeQrCode(document.qrCode.content);
    writer.writeCentered(document.qrCode.caption);
  }
  writer.writeCentered(document.footer);
  writer.cutPaper();
  return writer.getBytes();
}

export function encodeBagTags(
  tag: BagTag,
  copyCount: number,
  paperWidth: PaperWidth,
): Uint8Array {
  const writer = new PaperWriter(paperWidth);
  for (let copyNumber = 1; copyNumber <= copyCount; copyNumber++) {
    writer.writeCentered(tag.shortOrderNumber, {
      isBold: true,
      width: 4,
      height: 4,
    });
    writer.writeCentered(tag.customerName, {isBold: true, width: 2, height: 2});
    writer.writeCentered(tag.orderNumber);
    writer.writeMark(tag.mark);
    writer.writeSection(tag.services);
    writer.writeSection(tag.fields);
    writer.writeRule();
    writer.writeQrCode(tag.qrCodeContent);
    if (copyCount > 1) {
      writer.writeCentered(`${copyNumber}/${copyCount}`, {isBold: true});
    }
    writer.cutPaper();
  }
  return writer.getBytes();
}
