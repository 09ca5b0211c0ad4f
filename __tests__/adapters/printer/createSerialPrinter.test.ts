import {describe, expect, it} from 'vitest';

import type {Clock} from '../../../src/adapters/clock/Clock';
import {
  createSerialPrinter,
  type SerialTransport,
} from '../../../src/adapters/printer/createSerialPrinter';

const ADDRESS = '66:22:B3:4F:10:58';
const BYTES = new Uint8Array([0x1b, 0x40, 0xff]);

const immediateClock: Clock = {
  getTime: () => 0,
  startTimer(callback) {
    callback();
    return () => {};
  },
};

const rejectCall = () => Promise.reject(new Error('java.io.IOException'));

function buildPrinter(
  overrides: Partial<SerialTransport> = {},
  isPermitted = true,
) {
  const calls: string[] = [];
  const transport: SerialTransport = {
    isBluetoothEnabled: async () => true,
    getBondedDevices: async () => [],
    connectToDevice: async () => calls.push('connect'),
    writeToDevice: async (_address, data) => calls.push(`write ${data}`),
    disconnectFromDevice: async () => calls.push('disconnect'),
    openBluetoothSettings: () => {},
    ...overrides,
  };
  return {
    calls,
    printer: createSerialPrinter(
      transport,
      async () => isPermitted,
      immediateClock,
    ),
  };
}

describe('createSerialPrinter', () => {
  it('connects, writes the bytes as base64 and disconnects', async () => {
    const {calls, printer} = buildPrinter();

    await printer.print(ADDRESS, BYTES);

    expect(calls).toEqual(['connect', 'write G0D/', 'disconnect']);
  });

  it('finishes one job before it starts the next', async () => {
    const {calls, printer} = buildPrinter();

    await Promise.all([
      printer.print(ADDRESS, BYTES),
      printer.print(ADDRESS, BYTES),
    ]);

    expect(calls).toEqual([
      'connect',
      'write G0D/',
      'disconnect',
      'connect',
      'write G0D/',
      'disconnect',
    ]);
  });

  it('reports a denied permission', async () => {
    const {printer} = buildPrinter({}, false);

    await expect(printer.listPairedDevices()).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it.each([
    [
      'bluetoothOff',
      'Bluetooth is disabled',
      {isBluetoothEnabled: async () => false},
    ],
    ['unreachable', 'connecting fails', {connectToDevice: rejectCall}],
    ['interrupted', 'writing fails', {writeToDevice: rejectCall}],
    [
      'interrupted',
      'the connection drops after the write',
      {disconnectFromDevice: rejectCall},
    ],
  ])('reports %s when %s', async (code, _cause, overrides) => {
    const {printer} = buildPrinter(overrides);

    await expect(printer.print(ADDRESS, BYTES)).rejects.toMatchObject({code});
  });

  it('disconnects after a failed write', async () => {
    const {calls, printer} = buildPrinter({writeToDevice: rejectCall});

    await Promise.allSettled([printer.print(ADDRESS, BYTES)]);

    expect(calls).toEqual(['connect', 'disconnect']);
  });

  it('prints the job that follows a failed one', async () => {
    const {printer} = buildPrinter({
      connectToDevice: async address =>
        address === ADDRESS ? true : rejectCall(),
    });

    const results = await Promise.allSettled([
      printer.print('00:00:00:00:00:00', BYTES),
      printer.print(ADDRESS, BYTES),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });
});
