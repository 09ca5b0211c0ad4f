import {fromByteArray} from 'base64-js';

import type {Clock} from '../clock/Clock';
import {PrinterError} from './Printer';
import type {Printer, PrinterDevice, PrinterErrorCode} from './Printer';

/** The part of react-native-bluetooth-classic that printing uses. */
export interface SerialTransport {
  isBluetoothEnabled(): Promise<boolean>;
  getBondedDevices(): Promise<PrinterDevice[]>;
  connectToDevice(address: string): Promise<unknown>;
  writeToDevice(
    address: string,
    data: string,
    encoding: 'base64',
  ): Promise<unknown>;
  disconnectFromDevice(address: string): Promise<unknown>;
  openBluetoothSettings(): void;
}

// A write resolves once Android has buffered it, and disconnecting discards what the printer has not read.
const MIN_DRAIN_MS = 1_000;
const DRAIN_MS_PER_BYTE = 0.5;

function rejectWith(code: PrinterErrorCode) {
  return (): never => {
    throw new PrinterError(code);
  };
}

/** Connects for each job, because a printer accepts one phone at a time. */
export function createSerialPrinter(
  transport: SerialTransport,
  requestPermission: () => Promise<boolean>,
  clock: Clock,
): Omit<Printer, 'isSupported'> {
  let lastJob: Promise<unknown> = Promise.resolve();

  async function checkAccess() {
    // The library does not catch the SecurityException of a missing permission.
    if (!(await requestPermission())) {
      throw new PrinterError('permissionDenied');
    }
    if (!(await transport.isBluetoothEnabled())) {
      throw new PrinterError('bluetoothOff');
    }
  }

  async function sendJob(address: string, bytes: Uint8Array) {
    await checkAccess();
    await transport.connectToDevice(address).catch(rejectWith('unreachable'));
    try {
      await transport
        .writeToDevice(address, fromByteArray(bytes), 'base64')
        .catch(rejectWith('interrupted'));
      await new Promise<void>(resolve =>
        clock.startTimer(
          resolve,
          MIN_DRAIN_MS + bytes.length * DRAIN_MS_PER_BYTE,
        ),
      );
    } finally {
      // This rejects when the connection dropped during the job.
      await transport
        .disconnectFromDevice(address)
        .catch(rejectWith('interrupted'));
    }
  }

  return {
    async listPairedDevices() {
      await checkAccess();
      const devices = await transport
        .getBondedDevices()
        .catch(rejectWith('bluetoothOff'));
      return devices.map(({address, name}) => ({address, name}));
    },
    print(address, bytes) {
      const job = Promise.allSettled([lastJob]).then(() =>
        sendJob(address, bytes),
      );
      lastJob = job;
      return job;
    },
    openBluetoothSettings: async () => transport.openBluetoothSettings(),
  };
}
