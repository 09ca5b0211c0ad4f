interface PrintedText {
  type: 'text';
  text: string;
  /** The columns that the line occupies, counting double-width characters twice. */
  columnCount: number;
  spans: PrintedSpan[];
}

export interface PrintedSpan extends TextStyle {
  text: string;
}

export type PrintedItem =
  | PrintedText
  | {type: 'qrCode'; content: string; moduleSize: number}
  | {type: 'cut'};

interface TextStyle {
  isBold: boolean;
  isInverted: boolean;
  width: number;
  height: number;
}

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const QR_MODULE_SIZE = 0x43;
const QR_STORE = 0x50;
const QR_PRINT = 0x51;
const PREFIX_NAMES: Record<number, string> = {
  0x1b: 'ESC',
  0x1c: 'FS',
  0x1d: 'GS',
};

/**
 * Interprets ESC/POS bytes as a printer would. It throws on any command or
 * character that Kilau is not meant to send, such as the cash drawer's pulse.
 */
export function decodeEscPos(bytes: Uint8Array): PrintedItem[] {
  const items: PrintedItem[] = [];
  const style: TextStyle = {
    isBold: false,
    isInverted: false,
    width: 1,
    height: 1,
  };
  const qrCode = {content: '', moduleSize: 3};
  let spans: PrintedSpan[] = [];
  let isStyleChanged = true;
  let offset = 0;

  function readByte(): number {
    const byte = bytes[offset++];
    if (byte === undefined) {
      throw new Error(`The command at offset ${offset - 1} is incomplete`);
    }
    return byte;
  }

  function setStyle(changes: Partial<TextStyle>) {
    Object.assign(style, changes);
    isStyleChanged = true;
  }

  function addCharacter(character: string) {
    const lastSpan = spans.at(-1);
    if (lastSpan && !isStyleChanged) {
      lastSpan.text += character;
    } else {
      spans.push({...style, text: character});
    }
    isStyleChanged = false;
  }

  function endLine() {
    items.push({
      type: 'text',
      text: spans.map(span => span.text).join(''),
      columnCount: spans.reduce(
        (sum, span) => sum + span.text.length * span.width,
        0,
      ),
      spans,
    });
    spans = [];
  }

  function runQrFunction() {
    readByte();
    const parameterCount = readByte() + readByte() * 256;
    const [, functionCode, argument = 0, ...data] = Array.from(
      {length: parameterCount},
      readByte,
    );
    if (functionCode === QR_MODULE_SIZE) {
      qrCode.moduleSize = argument;
    } else if (functionCode === QR_STORE) {
      qrCode.content = String.fromCharCode(...data);
    } else if (functionCode === QR_PRINT) {
      items.push({type: 'qrCode', ...qrCode});
    }
  }

  function runCommand(name: string) {
    switch (name) {
      case 'ESC @': // Initialize.
      case 'FS .': // Leave the Chinese character mode.
        return;
      case 'ESC M': // Font.
      case 'ESC t': // Code page.
      case 'ESC a': // Alignment, which the encoder uses only for QR codes.
        readByte();
        return;
      case 'ESC E':
        return setStyle({isBold: readByte() === 1});
      case 'GS B':
        return setStyle({isInverted: readByte() === 1});
      case 'GS !': {
        const size = readByte();
        return setStyle({
          width: Math.floor(size / 16) + 1,
          height: (size % 16) + 1,
        });
      }
      case 'GS (':
        return runQrFunction();
      case 'GS V':
        readByte();
        items.push({type: 'cut'});
        return;
      default:
        throw new Error(`Unexpected command "${name}" at offset ${offset - 2}`);
    }
  }

  while (offset < bytes.length) {
    const byte = readByte();
    const prefix = PREFIX_NAMES[byte];
    if (prefix) {
      runCommand(`${prefix} ${String.fromCharCode(readByte())}`);
    } else if (byte === LINE_FEED) {
      endLine();
    } else if (byte >= 0x20 && byte <= 0x7e) {
      addCharacter(String.fromCharCode(byte));
    } else if (byte !== CARRIAGE_RETURN) {
      throw new Error(`Unexpected byte ${byte} at offset ${offset - 1}`);
    }
  }
  return items;
}
