import {PrinterError} from '../../src/adapters/printer/Printer';
import type {
  Printer,
  PrinterDevice,
  PrinterErrorCode,
} from '../../src/adapters/printer/Printer';
import {decodeEscPos} from './decodeEscPos';
import type {PrintedItem} from './decodeEscPos';

interface FakePrinterDevice extends PrinterDevice {
  columnCount: number;
}

export interface Printout {
  address: string;
  /** The width of the device's paper. */
  columnCount: number;
  items: PrintedItem[];
  /** The printed lines, joined by line feeds. */
  text: string;
}

export interface FakePrinter extends Printer {
  isSupported: boolean;
  devices: FakePrinterDevice[];
  printouts: Printout[];
  /** The next call fails with this code, and resets it. */
  nextErrorCode: PrinterErrorCode | null;
  settingsOpenCount: number;
}

export function createFakePrinter(
  onPrint?: (printout: Printout) => void,
): FakePrinter {
  function throwNextError() {
    const code = fake.nextErrorCode;
    fake.nextErrorCode = null;
    if (code) {
      throw new PrinterError(code);
    }
  }

  const fake: FakePrinter = {
    isSupported: true,
    devices: [
      {address: '66:22:B3:4F:10:58', name: 'RPP02N', columnCount: 32},
      {address: 'DC:0D:30:7A:21:80', name: 'POS-80', columnCount: 48},
    ],
    printouts: [],
    nextErrorCode: null,
    settingsOpenCount: 0,
    async listPairedDevices() {
      throwNextError();
      return fake.devices.map(({address, name}) => ({address, name}));
    },
    async print(address, bytes) {
      throwNextError();
      const device = fake.devices.find(
        candidate => candidate.address === address,
      );
      if (!device) {
        throw new PrinterError('unreachable');
      }
      const items = decodeEscPos(bytes);
      const text = items
        .flatMap(item => (item.type === 'text' ? [item.text] : []))
        .join('\n');
      const printout = {address, columnCount: device.columnCount, items, text};
      fake.printouts.push(printout);
      onPrint?.(printout);
    },
    async openBluetoothSettings() {
      fake.settingsOpenCount += 1;
    },
  };
  return fake;
}
