import {toDataURL} from 'qrcode';
import type {PrinterErrorCode} from '../../../src/adapters/printer/Printer';
import type {PrintedItem, PrintedSpan} from '../decodeEscPos';
import type {Printout} from '../fakePrinter';

const PANEL_ID = 'printed-paper';
const DOTS_PER_COLUMN = 12;
const ERROR_CODES: PrinterErrorCode[] = [
  'bluetoothOff',
  'permissionDenied',
  'unreachable',
  'interrupted',
];

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (Node | string)[]
) {
  const element = document.createElement(tag);
  element.style.cssText = css;
  element.append(...children);
  return element;
}

function createSpan({text, width, height, isBold, isInverted}: PrintedSpan) {
  const glyphs = createElement(
    'span',
    `display:inline-block;transform:scale(${width},${height});transform-origin:0 0;font-weight:${isBold ? 700 : 400}`,
    text,
  );
  const colors = isInverted ? 'background:black;color:white' : '';
  return createElement(
    'span',
    `flex:none;width:${text.length * width}ch;height:${height * 1.3}em;${colors}`,
    glyphs,
  );
}

async function createItem(item: PrintedItem): Promise<HTMLElement> {
  switch (item.type) {
    case 'text':
      return createElement(
        'div',
        'display:flex;align-items:end;min-height:1.3em;white-space:pre',
        ...item.spans.map(createSpan),
      );
    case 'cut':
      return createElement(
        'hr',
        'border:0;border-top:1px dashed grey;margin:0 -12px 8px',
      );
    case 'qrCode': {
      const image = createElement(
        'img',
        'display:block;margin:auto;image-rendering:pixelated',
      );
      image.alt = item.content;
      image.src = await toDataURL(item.content, {
        margin: 0,
        scale: item.moduleSize,
      });
      await image.decode();
      image.style.width = `${image.naturalWidth / DOTS_PER_COLUMN}ch`;
      return image;
    }
  }
}

/** Shows `printout` above the app, with a control that makes the next print fail. */
export async function showPaper(
  printout: Printout,
  onSelectError: (code: PrinterErrorCode | null) => void,
) {
  const paper = createElement(
    'div',
    `width:${printout.columnCount}ch;margin:auto;padding:12px;overflow:hidden;background:white;color:black;font:min(13px,${140 / printout.columnCount}vw)/1.3 monospace`,
    ...(await Promise.all(printout.items.map(createItem))),
  );
  const errorSelect = createElement(
    'select',
    '',
    new Option('Next print: success'),
    ...ERROR_CODES.map(code => new Option(`Next print: ${code}`)),
  );
  errorSelect.ariaLabel = 'Next print';
  errorSelect.onchange = () =>
    onSelectError(ERROR_CODES[errorSelect.selectedIndex - 1] ?? null);
  const closeButton = createElement('button', '', 'Tear off');
  const panel = createElement(
    'section',
    'position:fixed;inset:0;z-index:10000;overflow:auto;padding:8px;background:dimgrey',
    createElement(
      'div',
      'display:flex;justify-content:center;gap:8px;margin-bottom:8px',
      errorSelect,
      closeButton,
    ),
    paper,
  );
  panel.id = PANEL_ID;
  panel.ariaLabel = 'Printed paper';
  closeButton.onclick = () => panel.remove();
  document.getElementById(PANEL_ID)?.remove();
  document.body.append(panel);
}
