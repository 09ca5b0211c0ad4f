export interface PrinterDevice {
  /** The Bluetooth address. */
  address: string;
  name: string;
}

export type PrinterErrorCode =
  'bluetoothOff' | 'permissionDenied' | 'unreachable' | 'interrupted';

export class PrinterError extends Error {
  readonly code: PrinterErrorCode;

  constructor(code: PrinterErrorCode) {
    super(`Printer operation failed with code "${code}"`);
    this.name = 'PrinterError';
    this.code = code;
  }
}

/** A Bluetooth serial printer. Its methods reject with a `PrinterError`. */
export interface Printer {
  /** `false` on iOS, which does not reach serial Bluetooth printers. */
  readonly isSupported: boolean;
  listPairedDevices(): Promise<PrinterDevice[]>;
  print(address: string, bytes: Uint8Array): Promise<void>;
  openBluetoothSettings(): Promise<void>;
}
